import type { AgentLogin } from '../../../src/lib/domain/routes/accounts';
import { uniqueKey } from '../../../src/lib/domain/search';
import type { Db } from '../../plumbing/db/database';
import type { Flag } from '../../plumbing/db/tables/common';
import { HttpError } from '../../plumbing/httpError';
import { optionalText } from '../records/storedText';

// Each costs a password check.
const MOST_DELETED = 3;

/**
 * Whom a username may mean, in the order to try them. Deleting frees a username, so it has at most one
 * holder in a company and any number of deleted ones, who may have payments to hand in.
 */
export async function agentsNamed(
  db: Db,
  input: AgentLogin,
): Promise<{ key: number; password_hash: string; active: Flag }[]> {
  const username = uniqueKey(input.username);
  const companyCode = optionalText(input.company_code).toUpperCase();
  const agents = db
    .selectFrom('agents as a')
    .innerJoin('users as u', 'u.key', 'a.key')
    .innerJoin('companies as c', 'c.key', 'a.company_key')
    .select(['u.key', 'u.password_hash', 'a.active'])
    .$if(companyCode !== '', query => query.where('c.code', '=', companyCode));
  const holders = await agents.where('a.unique_name', '=', username).limit(2).execute();
  if (holders.length > 1) {
    throw new HttpError(
      'COMPANY_REQUIRED',
      'Enter your company code. Your administrator has it.',
      'company_code',
    );
  }
  const deleted = agents
    .where('a.former_username', '=', username)
    .orderBy('a.key', 'desc')
    .limit(MOST_DELETED);
  // Before the holder, who may have been given the same password.
  const withUnsent = input.unsent_user_ids
    ? await deleted.where('u.id', 'in', input.unsent_user_ids).execute()
    : [];
  return [...withUnsent, ...holders, ...(await deleted.execute())];
}
