import { object } from 'yup';
import * as field from '../fields';
import { BILL_STATES } from '../ledger';
import type { Page } from '../types/http';
import type { Bill, BillPreview, BillRun, BillRunResult } from '../types/ledger';
import { ledgerQuery, pageQuery, reasonSchema, REQUIRED } from './common';
import { ADMINISTRATOR, json, STAFF, type RouteTable } from './route';

export const billRunSchema = object({ period: field.period.defined(REQUIRED) });

export const BILL_ROUTES = {
  'GET /bills': {
    audience: STAFF,
    query: ledgerQuery.shape({ state: field.choice(BILL_STATES), run_id: field.id }),
    answer: json<Page<Bill>>('items'),
  },
  'GET /bills/preview': {
    audience: ADMINISTRATOR,
    query: billRunSchema,
    answer: json<BillPreview>('new_count'),
  },
  'POST /bills/generate': {
    audience: ADMINISTRATOR,
    body: billRunSchema,
    answer: json<BillRunResult>('new_count'),
    slow: true,
  },
  'GET /bill-runs': {
    audience: ADMINISTRATOR,
    query: pageQuery,
    answer: json<Page<BillRun>>('items'),
  },
  'POST /bill-runs/:id/cancel': {
    audience: ADMINISTRATOR,
    body: reasonSchema,
    answer: json<BillRun>('id'),
    slow: true,
  },
} as const satisfies RouteTable;
