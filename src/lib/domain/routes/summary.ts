import { object } from 'yup';
import * as field from '../fields';
import type { Summary } from '../types/ledger';
import { json, STAFF, type RouteTable } from './route';

export const SUMMARY_ROUTES = {
  'GET /summary': {
    audience: STAFF,
    query: object({ period: field.period }),
    answer: json<Summary>('billed'),
  },
} as const satisfies RouteTable;
