import type { Health } from '../types/http';
import { json, type RouteTable } from './route';

export const HEALTH_ROUTES = {
  'GET /health': { audience: 'everyone', answer: json<Health>('service') },
} as const satisfies RouteTable;
