// The copies' names are the only record of them, so a new machine knows all that the old one did.
import type { Instant } from '../../../src/lib/domain/calendar';
import { keyedDigest } from '../../plumbing/cipher';
import { stamp } from '../backups/names';
import type { Bucket } from './client';

const NAME = /^(\d+)_([\d-]+T\d{6})Z_(\w{8})_(\w{8})_(\w{16})\.copy$/;

const LATEST_KEPT = 3;
/** The last copy is also kept of so many of each span that has one. A span is the start of a time. */
const KEPT = [
  { span: 'YYYY-MM-DDTHH', count: 24 },
  { span: 'YYYY-MM-DD', count: 30 },
  { span: 'YYYY-MM', count: 12 },
];

/** Keyed digests, which tell the bucket's host nothing. */
export interface Marks {
  key: string;
  /** Whose books they are. */
  books: string;
  /** What they held. */
  content: string;
}

export interface Copy extends Marks {
  name: string;
  /** Counts up, whatever the clock says. */
  serial: number;
  time: string;
}

export function keyMark(key: Buffer): string {
  return keyedDigest(key, 'key of a copy').slice(0, 8);
}

export function marksOf(key: Buffer, companyId: string, content: string): Marks {
  return {
    key: keyMark(key),
    books: keyedDigest(key, `books of ${companyId}`).slice(0, 8),
    content: keyedDigest(key, `content ${content}`).slice(0, 16),
  };
}

export function copyName(serial: number, now: Instant, { key, books, content }: Marks): string {
  const time = stamp(now.slice(0, 19));
  return `${String(serial).padStart(6, '0')}_${time}Z_${key}_${books}_${content}.copy`;
}

/** Newest first. Other files in the bucket are left out. */
export function copiesAmong(names: string[]): Copy[] {
  return names
    .flatMap(name => {
      const [, serial, time = '', key = '', books = '', content = ''] = NAME.exec(name) ?? [];
      return serial ? [{ name, serial: Number(serial), time, key, books, content }] : [];
    })
    .sort((a, b) => b.serial - a.serial || b.time.localeCompare(a.time));
}

export async function copiesIn(bucket: Bucket): Promise<Copy[]> {
  return copiesAmong(await bucket.names());
}

/** Of one set of books' copies, newest first, those that are no longer needed. */
export function surplusOf(copies: Copy[]): Copy[] {
  const kept = KEPT.flatMap(({ span, count }) => {
    const spanOf = (copy?: Copy): string | undefined => copy?.time.slice(0, span.length);
    return copies.filter((copy, at) => spanOf(copy) !== spanOf(copies[at - 1])).slice(0, count);
  });
  return copies.slice(LATEST_KEPT).filter(copy => !kept.includes(copy));
}
