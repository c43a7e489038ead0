// A Write is stored in the outbox as it stands here, so a change to its shape needs a new entry format.
import type { Day, Instant } from '../../lib/domain/calendar';
import type { Amount } from '../../lib/domain/money';
import type {
  AdjustmentInput,
  AgentInput,
  AreaInput,
  CompanyInput,
  CustomerInput,
  PackageInput,
  PaymentInput,
} from '../../lib/domain/schemas';
import type { AdjustmentKind, PaymentMethod } from '../../lib/domain/types/ledger';
import { noContent, type Call } from '../client';

export interface RecordInputs {
  company: CompanyInput;
  packages: PackageInput;
  agents: AgentInput;
  areas: AreaInput;
  customers: CustomerInput;
}

export type RecordResource = keyof RecordInputs;

export type RecordWrite = {
  [R in RecordResource]:
    | { resource: R; action: 'create'; id: string; body: RecordInputs[R] }
    | {
        resource: R;
        action: 'update';
        id: string;
        body: Partial<RecordInputs[R]>;
        /** An area's agent before the edit, whose customers move with it. */
        formerAgentId?: string;
      };
}[RecordResource];

export interface PaymentWrite {
  resource: 'payments';
  action: 'create';
  id: string;
  body: PaymentInput & { paid_at: Instant };
}

/** What a void takes back, so that the screens can show its effect before the server does. */
export type Undone = { customer_id: string; amount: Amount } & (
  | { kind: AdjustmentKind }
  | { kind: 'payment'; method: PaymentMethod; paid_at: Instant; agent_id: string | null }
);

export type Write =
  | RecordWrite
  | PaymentWrite
  | { resource: 'adjustments'; action: 'create'; id: string; body: AdjustmentInput }
  | {
      resource: 'payments' | 'adjustments';
      action: 'void';
      id: string;
      body: { reason: string };
      undoes: Undone;
    }
  | { resource: 'packages' | 'agents' | 'areas'; action: 'delete'; id: string; body?: undefined }
  | { resource: 'customers'; action: 're-register'; id: string; body: { registration_date: Day } }
  | { resource: 'agents'; action: 'transfer'; id: string; body: { to_agent_id: string } };

const SECRET_FIELDS = ['password', 'portal_password'];
const REFERENCE_FIELDS = ['customer_id', 'area_id', 'agent_id', 'package_id', 'to_agent_id'];

function fieldsOf(write: Write): Record<string, unknown> {
  return { ...write.body };
}

export function isPayment(write: Write): write is PaymentWrite {
  return write.resource === 'payments' && write.action === 'create';
}

/** The ids of the other records that a write names. */
export function referencesOf(write: Write): unknown[] {
  return REFERENCE_FIELDS.map(field => fieldsOf(write)[field]).filter(Boolean);
}

export function secretFieldOf(write: Write): string | undefined {
  return SECRET_FIELDS.find(field => fieldsOf(write)[field]);
}

export function secretOf(write: Write): object {
  const field = secretFieldOf(write);
  return field ? { [field]: fieldsOf(write)[field] } : {};
}

export function withoutSecret(write: Write): Write {
  const field = secretFieldOf(write);
  return field ? ({ ...write, body: { ...write.body, [field]: undefined } } as Write) : write;
}

export function callFor(write: Write): Call {
  const { resource, action, id, body } = write;
  const url = resource === 'company' ? '/company' : `/${resource}/${id}`;
  const accepts: Call['accepts'] = ({ data }) => data?.id === id;
  switch (action) {
    case 'create':
      return { method: 'POST', url: `/${resource}`, data: { ...body, id }, accepts };
    case 'update':
      return { method: 'PATCH', url, data: body, accepts };
    case 'delete':
      return { method: 'DELETE', url, accepts: noContent };
    default:
      return { method: 'POST', url: `${url}/${action}`, data: body, accepts };
  }
}
