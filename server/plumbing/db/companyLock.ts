import type { Scope } from '../scope';
import type { Database, Work } from './database';

/** Record writes and the steps of bill runs take turns within a company. Payments never wait here. */
export function writeRecords<T>(
  database: Database,
  { companyKey }: Pick<Scope, 'companyKey'>,
  work: Work<T>,
): Promise<T> {
  return database.write(async tx => {
    await tx
      .selectFrom('companies')
      .select('key')
      .where('key', '=', companyKey)
      .forNoKeyUpdate()
      .execute();
    return work(tx);
  });
}
