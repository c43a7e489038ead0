import type { FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { adjustmentRoutes } from './adjustments/routes';
import { agentRoutes } from './agents/routes';
import { areaRoutes } from './areas/routes';
import { billRoutes } from './bills/routes';
import { cashRoutes } from './cash/routes';
import { companyRoutes } from './companies/routes';
import { customerRoutes } from './customers/routes';
import { exportRoutes } from './exports/routes';
import { healthRoutes } from './http/health';
import { importRoutes } from './imports/routes';
import { packageRoutes } from './packages/routes';
import { paymentRoutes } from './payments/routes';
import { reviewRoutes } from './reviews/routes';
import type { Services } from './services';
import { summaryRoutes } from './summary/routes';

/** Each runs as its own Fastify plugin, so a body parser that it registers stays its own. */
export const ROUTES: ((app: FastifyInstance, services: Services) => void | Promise<void>)[] = [
  healthRoutes,
  accountRoutes,
  companyRoutes,
  packageRoutes,
  agentRoutes,
  areaRoutes,
  customerRoutes,
  summaryRoutes,
  billRoutes,
  paymentRoutes,
  reviewRoutes,
  cashRoutes,
  adjustmentRoutes,
  importRoutes,
  exportRoutes,
];
