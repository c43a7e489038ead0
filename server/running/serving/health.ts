import type { FastifyInstance } from 'fastify';
import { version } from '../../../package.json';
import type { Health } from '../../../src/lib/domain/types/http';
import { openTo } from '../../business/accounts/access';
import type { Db } from '../../plumbing/db/database';
import type { Services } from '../../plumbing/services';

async function checkHealth(db: Db): Promise<Health> {
  await db.selectFrom('migrations').select('version').limit(1).execute();
  return { service: 'cable-manager', version };
}

export function healthRoutes(app: FastifyInstance, { database }: Services): void {
  app.get('/health', openTo('everyone'), () => checkHealth(database.read));
}
