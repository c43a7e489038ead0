// The company's set-up, which seldom changes and which the phone always keeps.
import { getQuery, wholeListQuery } from './query';

export const companyQuery = getQuery('GET /company', {});
export const packagesQuery = wholeListQuery('GET /packages', {});
export const agentsQuery = wholeListQuery('GET /agents', {});
export const areasQuery = wholeListQuery('GET /areas', {});
