import { hash, verify } from '@node-rs/argon2';

/** Argon2id, with the library's parameters of 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  if (stored === undefined) {
    await hash(password);
    return false;
  }
  return verify(stored, password);
}
