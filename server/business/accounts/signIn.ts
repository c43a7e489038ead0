import { uniqueKey } from '../../../src/lib/domain/search';
import type { DisabledSignIn, SignIn } from '../../../src/lib/domain/types/accounts';
import type { Db } from '../../plumbing/db/database';
import { invalid, HttpError } from '../../plumbing/httpError';
import type { Caller } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { optionalText } from '../records/storedText';
import { hashPassword, passwordMatches } from './passwords';
import { countAttempt, forgiveAttempt, signInLimits, type Limit } from './rateLimits';
import { issueToken, replacePassword } from './tokens';

interface Account {
  key: number;
  password_hash: string;
}

interface Attempt<Found extends Account, Result> {
  account: Found | undefined;
  password: string;
  limits: Limit[];
  refusal: HttpError;
  onMatch(tx: Db, account: Found): Promise<Result>;
}

/** Checks a password under the rate limits. Only a wrong one stays counted. */
async function withPassword<Found extends Account, Result>(
  services: Services,
  attempt: Attempt<Found, Result>,
): Promise<Result> {
  const { account, password, limits, refusal } = attempt;
  await countAttempt(services, limits);
  if (!(await passwordMatches(account?.password_hash, password)) || !account) {
    throw refusal;
  }
  return services.database.write(async tx => {
    // The password may have been replaced while it was being checked.
    const current = await tx
      .selectFrom('users')
      .select('password_hash')
      .where('key', '=', account.key)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (current.password_hash !== account.password_hash) {
      throw refusal;
    }
    await forgiveAttempt(tx, limits);
    return attempt.onMatch(tx, account);
  });
}

export async function signInAdministrator(
  services: Services,
  input: { email: string; password: string },
  address: string,
): Promise<SignIn> {
  const email = uniqueKey(input.email);
  const signIn = await withPassword(services, {
    account: await services.database.read
      .selectFrom('users')
      .select(['key', 'password_hash', 'verified'])
      .where('email', '=', email)
      .executeTakeFirst(),
    password: input.password,
    limits: signInLimits(`administrator ${email}`, address),
    refusal: new HttpError('INVALID_CREDENTIALS', 'The email or password is wrong.'),
    onMatch: async (tx, user) =>
      user.verified ? issueToken(tx, user.key, services.clock()) : null,
  });
  if (!signIn) {
    throw new HttpError('EMAIL_NOT_VERIFIED', 'Enter the code that was sent to this email first.');
  }
  return signIn;
}

export async function signInAgent(
  services: Services,
  input: { username: string; password: string; company_code?: string | null },
  address: string,
): Promise<SignIn> {
  const username = uniqueKey(input.username);
  const companyCode = optionalText(input.company_code).toUpperCase();
  const [agent, namesake] = await services.database.read
    .selectFrom('agents as a')
    .innerJoin('users as u', 'u.key', 'a.key')
    .innerJoin('companies as c', 'c.key', 'a.company_key')
    .select(['u.key', 'u.password_hash', 'a.active'])
    .where('a.unique_name', '=', username)
    .$if(companyCode !== '', query => query.where('c.code', '=', companyCode))
    .limit(2)
    .execute();
  if (namesake) {
    throw new HttpError(
      'COMPANY_REQUIRED',
      'Enter your company code. Your administrator has it.',
      'company_code',
    );
  }
  const signIn = await withPassword(services, {
    account: agent,
    password: input.password,
    limits: signInLimits(`agent ${agent?.key ?? username}`, address),
    refusal: new HttpError('INVALID_CREDENTIALS', 'The username or password is wrong.'),
    onMatch: (tx, { key }) => issueToken(tx, key, services.clock()),
  });
  if (!agent?.active) {
    const refusal = new HttpError('ACCOUNT_DISABLED', 'Account disabled');
    const body: DisabledSignIn = { ...refusal.body, user_id: signIn.user_id, token: signIn.token };
    throw Object.assign(refusal, { body });
  }
  return signIn;
}

export async function changePassword(
  services: Services,
  caller: Caller,
  input: { current_password: string; password: string },
  address: string,
): Promise<void> {
  const passwordHash = await hashPassword(input.password);
  await withPassword(services, {
    account: await services.database.read
      .selectFrom('users')
      .select(['key', 'password_hash'])
      .where('key', '=', caller.userKey)
      .executeTakeFirst(),
    password: input.current_password,
    limits: signInLimits(`user ${caller.userKey}`, address),
    refusal: invalid('current_password', 'The current password is wrong.'),
    onMatch: (tx, { key }) => replacePassword(tx, key, passwordHash, caller.tokenDigest),
  });
}
