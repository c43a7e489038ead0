import { object, type InferType } from 'yup';
import * as field from '../fields';
import type { Page } from '../types/http';
import type { Package } from '../types/records';
import { name, REQUIRED, searchQuery } from './common';
import { ADMINISTRATOR, created, json, NO_CONTENT, STAFF, type RouteTable } from './route';

export const packageSchema = object({
  id: field.id,
  name,
  monthly_price: field.amount.defined(REQUIRED),
  channel_count: field.count.nullable(),
  description: field.longText.nullable(),
});

export const packageChangeSchema = packageSchema.omit(['id']).partial();

export type PackageInput = InferType<typeof packageSchema>;

export const PACKAGE_ROUTES = {
  'GET /packages': { audience: STAFF, query: searchQuery, answer: json<Page<Package>>('items') },
  'GET /packages/:id': { audience: STAFF, answer: json<Package>('id') },
  'POST /packages': {
    audience: ADMINISTRATOR,
    body: packageSchema,
    answer: created<Package>('id'),
  },
  'PATCH /packages/:id': {
    audience: ADMINISTRATOR,
    body: packageChangeSchema,
    answer: json<Package>('id'),
  },
  'DELETE /packages/:id': { audience: ADMINISTRATOR, answer: NO_CONTENT },
} as const satisfies RouteTable;
