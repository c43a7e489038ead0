import type { PACKAGE_ROUTES } from '../../../src/lib/domain/routes/packages';
import type { Handlers } from '../../plumbing/http/handlers';
import { found } from '../../plumbing/httpError';
import { findPackage, listPackages } from './queries';
import { changePackage, createPackage, deletePackage } from './service';

export const packageHandlers: Handlers<typeof PACKAGE_ROUTES> = {
  'GET /packages': ({ db, scope, query }) => listPackages(db, scope, query),
  'GET /packages/:id': async ({ db, scope, id }) =>
    found(await findPackage(db, scope, id), 'package'),
  'POST /packages': ({ services, scope, body }) => createPackage(services, scope, body),
  'PATCH /packages/:id': ({ services, scope, id, body }) =>
    changePackage(services, scope, id, body),
  'DELETE /packages/:id': ({ services, scope, id }) => deletePackage(services, scope, id),
};
