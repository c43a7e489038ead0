// A copy is a header (a format line and a salt), the gzipped database under AES-256-GCM, and its tag.
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

const FORMAT = Buffer.from('cable-manager copy 1\n');
const SALT_BYTES = 32;
const HEADER_BYTES = FORMAT.length + SALT_BYTES;
const TAG_BYTES = 16;

/** Each copy has a key and a nonce of its own, and a changed header gives other ones. */
function cipherFor(key: Buffer, header: Buffer): ['aes-256-gcm', Buffer, Buffer] {
  const derived = Buffer.from(hkdfSync('sha256', key, header, 'bucket copy', 44));
  return ['aes-256-gcm', derived.subarray(0, 32), derived.subarray(32)];
}

export async function encryptFile(key: Buffer, source: string, target: string): Promise<void> {
  const header = Buffer.concat([FORMAT, randomBytes(SALT_BYTES)]);
  const cipher = createCipheriv(...cipherFor(key, header));
  await pipeline(
    createReadStream(source),
    createGzip(),
    cipher,
    async function* (body) {
      yield header;
      yield* body;
      yield cipher.getAuthTag();
    },
    createWriteStream(target, { mode: 0o600 }),
  );
}

/** False unless every bit is as it was written. The target is then of no use. */
export async function decryptFile(key: Buffer, source: string, target: string): Promise<boolean> {
  const part = (start: number, end: number): NodeJS.ReadableStream =>
    createReadStream(source, { start, end: end - 1 });
  const { size } = statSync(source);
  const tagAt = size - TAG_BYTES;
  if (tagAt <= HEADER_BYTES) {
    return false;
  }
  const decipher = createDecipheriv(...cipherFor(key, await buffer(part(0, HEADER_BYTES))));
  decipher.setAuthTag(await buffer(part(tagAt, size)));
  return pipeline(
    part(HEADER_BYTES, tagAt),
    decipher,
    createGunzip(),
    createWriteStream(target, { mode: 0o600 }),
  ).then(
    () => true,
    // Only the disk's own errors name a system call.
    (error: NodeJS.ErrnoException) => (error.syscall ? Promise.reject(error) : false),
  );
}
