import { shiftAmount, subtract, toMoney, ZERO, type Amount } from '../../../lib/domain/money';
import type { Customer } from '../../../lib/domain/types/customers';
import { recordFields } from './fields';
import { kind, type Lookups } from './kind';

/** What the server fills in, for a customer that it has not seen yet. */
export const NEW_CUSTOMER = {
  phone: '',
  address: '',
  id_number: null,
  area_name: '',
  monthly_price: '0.00',
  portal_username: '',
  has_portal_password: false,
  old_balance: '0.00',
  balance: '0.00',
  last_bill: null,
  last_paid_at: null,
  status: 'connected',
  own_price: null,
  notes: '',
  closed_at: null,
  in_review: '0.00',
  last_visit: null,
  last_promise: null,
} as Customer;

function edited(
  current: Customer,
  { body }: { body: object },
  { areas, packages }: Lookups,
): Customer {
  const fields = recordFields(body);
  const customer = { ...current, ...fields };
  const area = areas.find(({ id }) => id === customer.area_id);
  const raised = subtract(toMoney(customer.old_balance), toMoney(current.old_balance));
  const { last_bill } = customer;
  const takesAreasAgent = customer.area_id !== current.area_id && !('agent_id' in fields);
  return {
    ...customer,
    agent_id: area && takesAreasAgent ? area.agent_id : customer.agent_id,
    area_name: area?.name ?? customer.area_name,
    monthly_price:
      customer.own_price ??
      packages.find(({ id }) => id === customer.package_id)?.monthly_price ??
      customer.monthly_price,
    balance: shiftAmount(current.balance, raised),
    last_bill: last_bill && {
      ...last_bill,
      previous_balance: shiftAmount(last_bill.previous_balance, raised),
    },
  };
}

const ONE_CUSTOMER = { customers: ({ id }: { id: string }) => [id], answers: 'customer' } as const;

const FORM = {
  ...ONE_CUSTOMER,
  references: ({
    body,
  }: {
    body: Partial<Pick<Customer, 'area_id' | 'agent_id' | 'package_id'>>;
  }) => [body.area_id, body.agent_id, body.package_id],
  secret: 'portal_password',
  onCustomer: edited,
  correctedIn: 'CustomerForm',
} as const;

export const CUSTOMER_WRITES = {
  'customers.create': kind('POST /customers', {
    ...FORM,
    title: 'sync.kind.customer',
    effect: null,
  }),
  'customers.update': kind<'PATCH /customers/:id', { formerBalance?: Amount }>(
    'PATCH /customers/:id',
    {
      ...FORM,
      title: 'sync.kind.edit',
      effect: ({ id, body, formerBalance }) => {
        if (body.old_balance === undefined) {
          return null;
        }
        const line = { customerId: id, kind: 'opening' } as const;
        return formerBalance === undefined
          ? { ...line, by: ZERO, seq: undefined }
          : { ...line, by: subtract(toMoney(body.old_balance), toMoney(formerBalance)), seq: 0 };
      },
    },
  ),
  'customers.re-register': kind('POST /customers/:id/re-register', {
    ...ONE_CUSTOMER,
    title: 'sync.kind.reRegister',
    references: null,
    secret: null,
    effect: null,
    onCustomer: (_, { body }) => ({ ...body, status: 'connected' }),
    correctedIn: null,
  }),
};
