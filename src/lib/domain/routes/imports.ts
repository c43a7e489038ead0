import type { ImportAnswer } from '../types/imports';
import { ADMINISTRATOR, json, WORKBOOK, type RouteTable } from './route';

export const IMPORT_ROUTES = {
  'POST /customers/import': {
    audience: ADMINISTRATOR,
    body: 'upload',
    answer: json<ImportAnswer>('questions'),
    slow: true,
  },
  'POST /customers/import/problems': {
    audience: ADMINISTRATOR,
    body: 'upload',
    answer: WORKBOOK,
    slow: true,
  },
  'GET /customers/import/template': { audience: ADMINISTRATOR, answer: WORKBOOK },
} as const satisfies RouteTable;
