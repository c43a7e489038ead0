// A Write is stored in the outbox as it stands here, so a change to its shape needs a new entry format.
import type { Day, Instant } from '../../lib/domain/calendar';
import type { Amount } from '../../lib/domain/money';
import type { RouteName } from '../../lib/domain/routes';
import type { AdjustmentInput } from '../../lib/domain/routes/adjustments';
import type { AgentInput } from '../../lib/domain/routes/agents';
import type { AreaInput } from '../../lib/domain/routes/areas';
import type { CompanyInput } from '../../lib/domain/routes/company';
import type { CustomerInput } from '../../lib/domain/routes/customers';
import type { PackageInput } from '../../lib/domain/routes/packages';
import type { PaymentInput } from '../../lib/domain/routes/payments';
import type { AdjustmentKind, PaymentMethod } from '../../lib/domain/types/ledger';
import type { Client } from '../client';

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

export function sendWrite(
  client: Client,
  { resource, action, id, body }: Write,
): Promise<object | ''> {
  const path = resource === 'company' ? '/company' : `/${resource}/:id`;
  const names: Record<string, string> = {
    create: `POST /${resource}`,
    update: `PATCH ${path}`,
    delete: `DELETE ${path}`,
  };
  const input = { id, body: action === 'create' ? { ...body, id } : body, expectedId: id };
  return client(
    (names[action] ?? `POST ${path}/${action}`) as RouteName,
    input as never,
  ) as Promise<object | ''>;
}
