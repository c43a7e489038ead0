import type { CompanyInput } from '../lib/domain/schemas';
import type { Company } from '../lib/domain/types/records';
import { having, type Client } from './client';
import { refusalOf } from './failure';
import { getQuery } from './query';

export const companyQuery = getQuery<Company>('/company', 'currency');

export async function registerCompany(client: Client, data: CompanyInput): Promise<Company> {
  try {
    return await client({ method: 'POST', url: '/company', data, accepts: having('currency') });
  } catch (thrown) {
    // An earlier try was saved, and its answer lost.
    if (refusalOf(thrown)?.code === 'CONFLICT') {
      return companyQuery.fetch(client);
    }
    throw thrown;
  }
}
