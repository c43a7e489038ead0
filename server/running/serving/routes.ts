import type { FastifyInstance } from 'fastify';
import { accountRoutes } from '../../business/accounts/routes';
import { adjustmentRoutes } from '../../business/adjustments/routes';
import { agentRoutes } from '../../business/agents/routes';
import { areaRoutes } from '../../business/areas/routes';
import { billRoutes } from '../../business/bills/routes';
import { cashRoutes } from '../../business/cash/routes';
import { companyRoutes } from '../../business/companies/routes';
import { customerRoutes } from '../../business/customers/routes';
import { packageRoutes } from '../../business/packages/routes';
import { paymentRoutes } from '../../business/payments/routes';
import { reviewRoutes } from '../../business/reviews/routes';
import { summaryRoutes } from '../../business/summary/routes';
import type { Services } from '../../plumbing/services';
import { exportRoutes } from '../../spreadsheets/exports/routes';
import { importRoutes } from '../../spreadsheets/imports/routes';
import { healthRoutes } from './health';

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
