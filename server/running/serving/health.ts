import { version } from '../../../package.json';
import type { HEALTH_ROUTES } from '../../../src/lib/domain/routes/health';
import type { Handlers } from '../../plumbing/http/handlers';

export const healthHandlers: Handlers<typeof HEALTH_ROUTES> = {
  'GET /health': async ({ services }) => {
    await services.database.read.selectFrom('migrations').select('version').limit(1).execute();
    return { service: 'cable-manager', version };
  },
};
