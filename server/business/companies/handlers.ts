import type { COMPANY_ROUTES } from '../../../src/lib/domain/routes/company';
import type { Handlers } from '../../plumbing/http/handlers';
import { changeCompany, getCompany, registerCompany } from './service';

export const companyHandlers: Handlers<typeof COMPANY_ROUTES> = {
  'GET /company': ({ db, scope }) => getCompany(db, scope),
  'POST /company': ({ services, caller, body }) => registerCompany(services, caller.userKey, body),
  'PATCH /company': ({ services, scope, body }) => changeCompany(services, scope, body),
};
