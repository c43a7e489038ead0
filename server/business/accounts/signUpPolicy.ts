// Who may sign up, as the setting SIGNUP says.
import type { Db } from '../../plumbing/db/database';
import { HttpError } from '../../plumbing/httpError';
import type { Settings } from '../../plumbing/settings';

export async function hasCompany(db: Db): Promise<boolean> {
  return Boolean(await db.selectFrom('companies').select('key').limit(1).executeTakeFirst());
}

/** Whether anybody is left who could create an account. */
export async function isSignUpOpen(db: Db, { signup }: Settings): Promise<boolean> {
  if (!Array.isArray(signup)) {
    return signup === 'open' || !(await hasCompany(db));
  }
  const done = await db
    .selectFrom('users')
    .select('email')
    .where('email', 'in', signup)
    .where('verified', '=', 1)
    .execute();
  return done.length < new Set(signup).size;
}

/** The answer never depends on whether the email has an account. */
export async function requireMaySignUp(db: Db, settings: Settings, email: string): Promise<void> {
  const { signup } = settings;
  if (!(Array.isArray(signup) ? signup.includes(email) : await isSignUpOpen(db, settings))) {
    throw new HttpError(
      'SIGNUP_CLOSED',
      'This server is closed to new accounts and companies. Whoever runs it can change SIGNUP.',
    );
  }
}
