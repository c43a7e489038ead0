import { object, type InferType } from 'yup';
import * as field from '../fields';
import type { Page } from '../types/http';
import { PAYMENT_METHODS, type Payment } from '../types/ledger';
import { ledgerQuery, positiveAmount, reference, REQUIRED } from './common';
import { ADMINISTRATOR, created, json, STAFF, type RouteTable } from './route';

const paymentQuery = ledgerQuery.shape({
  date: field.day,
  office: field.choice(['true', 'false']),
  state: field.choice(['successful', 'voided'] as const),
});

export const paymentSchema = object({
  id: field.id,
  customer_id: reference,
  amount: positiveAmount,
  method: field.choice(PAYMENT_METHODS).defined(REQUIRED),
  note: field.longText.nullable(),
  paid_at: field.instant,
});

export const voidPaymentSchema = object({ reason: field.longText.nullable() });

export type PaymentInput = InferType<typeof paymentSchema>;

export const PAYMENT_ROUTES = {
  'GET /payments': { audience: STAFF, query: paymentQuery, answer: json<Page<Payment>>('items') },
  'POST /payments': { audience: STAFF, body: paymentSchema, answer: created<Payment>('id') },
  'POST /payments/:id/void': {
    audience: ADMINISTRATOR,
    body: voidPaymentSchema,
    answer: json<Payment>('id'),
  },
} as const satisfies RouteTable;
