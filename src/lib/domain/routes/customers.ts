import { object, type InferType } from 'yup';
import * as field from '../fields';
import { CUSTOMER_STATUSES, type Customer, type RoundPage } from '../types/customers';
import type { Page } from '../types/http';
import type { HistoryEntry } from '../types/ledger';
import { name, pageQuery, reference, searchQuery } from './common';
import { ADMINISTRATOR, created, json, STAFF, type RouteTable } from './route';

const customerQuery = searchQuery.shape({
  status: field.choice(CUSTOMER_STATUSES),
  state: field.choice(['pending', 'paid'] as const),
  area_id: field.id,
  agent_id: field.id,
});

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

export const customerChangeSchema = customerSchema.omit(['id']).partial();

export const reRegisterSchema = object({ registration_date: field.day });

export type CustomerInput = InferType<typeof customerSchema>;

export const CUSTOMER_ROUTES = {
  'GET /customers': {
    audience: STAFF,
    query: customerQuery,
    answer: json<Page<Customer>>('items'),
  },
  'GET /customers/:id': { audience: STAFF, answer: json<Customer>('id') },
  'POST /customers': {
    audience: ADMINISTRATOR,
    body: customerSchema,
    answer: created<Customer>('id'),
  },
  'PATCH /customers/:id': {
    audience: ADMINISTRATOR,
    body: customerChangeSchema,
    answer: json<Customer>('id'),
  },
  'POST /customers/:id/re-register': {
    audience: ADMINISTRATOR,
    body: reRegisterSchema,
    answer: json<Customer>('id'),
  },
  'GET /customers/:id/portal-password': {
    audience: ADMINISTRATOR,
    answer: json<{ portal_password: string }>('portal_password'),
  },
  'GET /customers/:id/history': {
    audience: STAFF,
    query: pageQuery,
    answer: json<Page<HistoryEntry>>('items'),
  },
  'GET /round': {
    audience: STAFF,
    query: pageQuery.pick(['cursor']).shape({ version: field.text }),
    answer: json<RoundPage>('version'),
  },
} as const satisfies RouteTable;
