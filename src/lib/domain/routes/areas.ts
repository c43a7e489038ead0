import { object, type InferType } from 'yup';
import * as field from '../fields';
import type { Page } from '../types/http';
import type { Area } from '../types/records';
import { name, reference, searchQuery } from './common';
import { ADMINISTRATOR, created, json, NO_CONTENT, STAFF, type RouteTable } from './route';

export const areaSchema = object({ id: field.id, name, agent_id: reference });

export const areaChangeSchema = areaSchema.omit(['id']).partial();

export type AreaInput = InferType<typeof areaSchema>;

export const AREA_ROUTES = {
  'GET /areas': {
    audience: STAFF,
    query: searchQuery.shape({ agent_id: field.id }),
    answer: json<Page<Area>>('items'),
  },
  'GET /areas/:id': { audience: STAFF, answer: json<Area>('id') },
  'POST /areas': { audience: ADMINISTRATOR, body: areaSchema, answer: created<Area>('id') },
  'PATCH /areas/:id': { audience: ADMINISTRATOR, body: areaChangeSchema, answer: json<Area>('id') },
  'DELETE /areas/:id': { audience: ADMINISTRATOR, answer: NO_CONTENT },
} as const satisfies RouteTable;
