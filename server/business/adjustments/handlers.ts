import type { ADJUSTMENT_ROUTES } from '../../../src/lib/domain/routes/adjustments';
import type { Handlers } from '../../plumbing/http/handlers';
import { recordAdjustment, voidAdjustment } from './service';

export const adjustmentHandlers: Handlers<typeof ADJUSTMENT_ROUTES> = {
  'POST /adjustments': ({ services, scope, body }) => recordAdjustment(services, scope, body),
  'POST /adjustments/:id/void': ({ services, scope, id, body }) =>
    voidAdjustment(services, scope, id, body.reason),
};
