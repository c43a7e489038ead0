// The rules of every request body, shared by the forms and the server. Validate with `strict: true`.
import { object, type InferType } from 'yup';
import * as field from './fields';
import { ADJUSTMENT_KINDS, PAYMENT_METHODS } from './types/ledger';
import { CUSTOMER_STATUSES } from './types/records';

const REQUIRED = 'required';
const name = field.filled(field.text).defined(REQUIRED);
const reference = field.id.defined(REQUIRED);
const reason = field.filled(field.longText).defined(REQUIRED);
const email = field.email.defined(REQUIRED);
const code = field.code.defined(REQUIRED);
const password = field.text.required(REQUIRED);
const newPassword = field.newPassword.defined(REQUIRED);
const positiveAmount = field.positiveAmount.defined(REQUIRED);

export const signUpSchema = object({ email, password: newPassword });
export const verifySchema = object({ email, code, password: field.newPassword });
export const adminLoginSchema = object({ email, password });
export const agentLoginSchema = object({
  username: name,
  password,
  company_code: field.text.nullable(),
});
export const forgotSchema = object({ email });
export const resetSchema = object({ email, code, password: newPassword });
export const changePasswordSchema = object({ current_password: password, password: newPassword });

export const companySchema = object({
  id: field.id,
  name,
  phone: field.phone.nullable(),
  billing_day: field.billingDay,
  currency: field.currency.defined(REQUIRED),
  time_zone: field.timeZone,
  country: field.country.nullable(),
});

export const packageSchema = object({
  id: field.id,
  name,
  monthly_price: field.amount.defined(REQUIRED),
  channel_count: field.count.nullable(),
  description: field.longText.nullable(),
});

export const agentSchema = object({
  id: field.id,
  name,
  phone: field.phone.nullable(),
  username: name,
  password: newPassword,
  active: field.flag,
});

export const areaSchema = object({ id: field.id, name, agent_id: reference });

export const customerSchema = object({
  id: field.id,
  name,
  phone: field.phone.nullable(),
  address: field.longText.nullable(),
  id_number: field.text.nullable(),
  area_id: reference,
  agent_id: field.id,
  package_id: reference,
  box_number: name,
  portal_username: field.text.nullable(),
  portal_password: field.text.nullable(),
  old_balance: field.amount,
  registration_date: field.day,
  status: field.choice(CUSTOMER_STATUSES),
});

export const companyChangeSchema = companySchema.omit(['id']).partial();
export const packageChangeSchema = packageSchema.omit(['id']).partial();
export const agentChangeSchema = agentSchema.omit(['id']).partial();
export const areaChangeSchema = areaSchema.omit(['id']).partial();
export const customerChangeSchema = customerSchema.omit(['id']).partial();

export const reRegisterSchema = object({ registration_date: field.day });
export const transferSchema = object({ to_agent_id: reference });
export const billRunSchema = object({ period: field.period.defined(REQUIRED) });

export const paymentSchema = object({
  id: field.id,
  customer_id: reference,
  amount: positiveAmount,
  method: field.choice(PAYMENT_METHODS).defined(REQUIRED),
  note: field.longText.nullable(),
  paid_at: field.instant,
});

export const reviewSchema = paymentSchema.shape({ id: reference, reason });

export const adjustmentSchema = object({
  id: field.id,
  customer_id: reference,
  kind: field.choice(ADJUSTMENT_KINDS).defined(REQUIRED),
  amount: positiveAmount,
  reason,
});

export const handoverSchema = object({
  id: field.id,
  agent_id: reference,
  amount: positiveAmount,
  note: field.longText.nullable(),
});

export const reasonSchema = object({ reason });
export const voidPaymentSchema = object({ reason: field.longText.nullable() });

export type CompanyInput = InferType<typeof companySchema>;
export type PackageInput = InferType<typeof packageSchema>;
export type AgentInput = InferType<typeof agentSchema>;
export type AreaInput = InferType<typeof areaSchema>;
export type CustomerInput = InferType<typeof customerSchema>;
export type PaymentInput = InferType<typeof paymentSchema>;
export type ReviewInput = InferType<typeof reviewSchema>;
export type AdjustmentInput = InferType<typeof adjustmentSchema>;
export type HandoverInput = InferType<typeof handoverSchema>;
