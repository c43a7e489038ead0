// The flows that prove an email address with a 6-digit code: sign-up and a forgotten password.
import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { uniqueKey } from '../../../src/lib/domain/search';
import type { CodeDelivery, SignIn } from '../../../src/lib/domain/types/accounts';
import { keyedDigest } from '../../plumbing/cipher';
import { HttpError } from '../../plumbing/httpError';
import { later, type Services } from '../../plumbing/services';
import { hashPassword } from './passwords';
import { addressLimit, codeLimits, countAttempt, forgiveAttempt } from './rateLimits';
import { issueToken, replacePassword } from './tokens';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

type Purpose = 'sign-up' | 'password reset';

async function issueCode(
  { database, clock, secretKey }: Services,
  userKey: number,
  purpose: Purpose,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    digest: keyedDigest(secretKey, purpose + code),
    tries_left: CODE_TRIES,
    expires_at: later(clock(), CODE_MINUTES * 60_000),
  };
  await database.write(tx =>
    tx
      .insertInto('codes')
      .values({ user_key: userKey, ...fresh })
      .onConflict(conflict => conflict.column('user_key').doUpdateSet(fresh))
      .execute(),
  );
  return code;
}

/** False if the mail did not go. The reason is logged. */
async function mailCode(
  { mailer, log }: Services,
  { email, purpose, code }: { email: string; purpose: Purpose; code: string },
): Promise<boolean> {
  try {
    await mailer.send({
      to: email,
      subject: `Your Cable Manager ${purpose} code`,
      text: `Your ${purpose} code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
    });
    return true;
  } catch (error) {
    // A mail server may quote the message that it refuses.
    log(
      `Mail could not be sent. Check SMTP_URL: ${(error as Error).message.replaceAll(code, '[code]')}`,
    );
    return false;
  }
}

export async function signUp(
  services: Services,
  input: { email: string; password: string },
  address: string,
): Promise<CodeDelivery> {
  const email = uniqueKey(input.email);
  const limits = codeLimits('sign-up', email, address);
  await countAttempt(services, limits);
  const password_hash = await hashPassword(input.password);
  const user = await services.database.write(tx =>
    tx
      .insertInto('users')
      .values({
        id: randomUUID(),
        role: 'admin',
        name: email,
        email,
        verified: 0,
        password_hash,
        created_at: services.clock(),
      })
      .onConflict(conflict =>
        conflict.column('email').doUpdateSet({ password_hash }).where('users.verified', '=', 0),
      )
      .returning('key')
      .executeTakeFirst(),
  );
  if (!user) {
    // No code went out, so the owner's allowance for resets stays whole.
    await services.database.write(tx => forgiveAttempt(tx, limits.slice(1)));
    throw new HttpError(
      'DUPLICATE',
      'This email already has an account. Sign in instead.',
      'email',
    );
  }
  const code = await issueCode(services, user.key, 'sign-up');
  if (!(await mailCode(services, { email, purpose: 'sign-up', code }))) {
    await services.database.write(tx => forgiveAttempt(tx, limits));
    throw new HttpError(
      'MAIL_FAILED',
      "The code could not be emailed. Try again, or check the server's mail settings.",
    );
  }
  return { delivery: services.mailer.delivery };
}

export async function forgotPassword(
  services: Services,
  input: { email: string },
  address: string,
): Promise<CodeDelivery> {
  const email = uniqueKey(input.email);
  const purpose = 'password reset';
  const limits = codeLimits(purpose, email, address);
  await countAttempt(services, limits);
  const user = await services.database.read
    .selectFrom('users')
    .select('key')
    .where('email', '=', email)
    .executeTakeFirst();
  if (user) {
    const code = await issueCode(services, user.key, purpose);
    // Not awaited: a slow or failed mail would tell the caller that this email has an account.
    mailCode(services, { email, purpose, code });
  }
  return { delivery: services.mailer.delivery };
}

/** Signs in with a code. A password sent with it replaces the stored one. */
export async function redeemCode(
  services: Services,
  input: { purpose: Purpose; email: string; code: string; password?: string },
  address: string,
): Promise<SignIn> {
  const limits = [addressLimit(address)];
  await countAttempt(services, limits);
  const passwordHash = input.password && (await hashPassword(input.password));
  const now = services.clock();
  // A wrong code returns instead of throwing, so that the used try is committed.
  const signIn = await services.database.write(async tx => {
    const user = await tx
      .selectFrom('users')
      .select('key')
      .where('email', '=', uniqueKey(input.email))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) {
      return undefined;
    }
    const code = await tx
      .updateTable('codes')
      .set({ tries_left: sql`tries_left - 1` })
      .where('user_key', '=', user.key)
      .where('tries_left', '>', 0)
      .where('expires_at', '>', now)
      .returning('digest')
      .executeTakeFirst();
    if (code?.digest !== keyedDigest(services.secretKey, input.purpose + input.code)) {
      return undefined;
    }
    await tx.deleteFrom('codes').where('user_key', '=', user.key).execute();
    await tx.updateTable('users').set({ verified: 1 }).where('key', '=', user.key).execute();
    if (passwordHash) {
      await replacePassword(tx, user.key, passwordHash);
    }
    await forgiveAttempt(tx, limits);
    return issueToken(tx, user.key, now);
  });
  if (!signIn) {
    throw new HttpError('INVALID_CODE', 'The code is wrong or has expired.', 'code');
  }
  return signIn;
}
