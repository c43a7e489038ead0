import { object } from 'yup';
import * as field from '../fields';
import { REQUIRED } from './common';
import { customerQuery } from './customers';
import { ADMINISTRATOR, WORKBOOK, type RouteTable } from './route';

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const EXPORT_ROUTES = {
  'GET /export': {
    audience: ADMINISTRATOR,
    query: object({ from: field.day.defined(REQUIRED), to: field.day.defined(REQUIRED) }),
    answer: WORKBOOK,
    slow: true,
  },
  'GET /customers/export': {
    audience: ADMINISTRATOR,
    query: customerQuery.omit(['limit', 'cursor']),
    answer: WORKBOOK,
    slow: true,
  },
} as const satisfies RouteTable;
