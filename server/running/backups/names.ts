import { existsSync, readdirSync } from 'node:fs';
import type { Instant } from '../../../src/lib/domain/calendar';

const DAILY = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;
const DRAFT = /\.sqlite\.\d+\.partial(-journal)?$/;

/** An instant in a form that every file system takes. */
export function stamp(now: Instant): string {
  return now.replaceAll(':', '');
}

export function dailyName(now: Instant): string {
  return `daily-${now.slice(0, 10)}.sqlite`;
}

export function manualName(now: Instant): string {
  return `manual-${stamp(now)}.sqlite`;
}

/** One a day, so that an upgrade which fails at every restart cannot fill the disk. */
export function upgradeName(now: Instant, schema: number): string {
  return `before-upgrade-${now.slice(0, 10)}-schema-${schema}.sqlite`;
}

export function draftOf(file: string): string {
  return `${file}.${process.pid}.partial`;
}

function namesIn(folder: string, pattern: RegExp): string[] {
  return existsSync(folder) ? readdirSync(folder).filter(name => pattern.test(name)) : [];
}

/** Newest first. */
export function dailiesIn(folder: string): string[] {
  return namesIn(folder, DAILY).sort().reverse();
}

export function draftsIn(folder: string): string[] {
  return namesIn(folder, DRAFT);
}
