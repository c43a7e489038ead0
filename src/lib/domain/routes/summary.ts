import { object } from 'yup';
import * as field from '../fields';
import type { Summary } from '../types/ledger';
import type { Report } from '../types/report';
import { ADMINISTRATOR, json, STAFF, type RouteTable } from './route';

export const monthQuery = object({ period: field.period });

export const SUMMARY_ROUTES = {
  'GET /summary': {
    audience: STAFF,
    query: monthQuery,
    answer: json<Summary>('billed'),
  },
  'GET /report': { audience: ADMINISTRATOR, query: monthQuery, answer: json<Report>('by_agent') },
} as const satisfies RouteTable;
