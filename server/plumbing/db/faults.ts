// What the two databases' errors mean.

const CLASH = /^(23505|40001|40P01)$/;
const BUSY = /^SQLITE_BUSY/;
// SQLite reports a quota or a file size limit as a failed write.
const FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100|ENOSPC|EDQUOT)$/;
const DAMAGED = /^(SQLITE_(CORRUPT\w*|NOTADB)|XX00[12])$/;
const DOWN =
  /^(08...|57P0.|53300|ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// The PostgreSQL driver gives these no code.
const DROPPED =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|connection has been discarded/;

function codeOf(error: unknown): string {
  return String((error as NodeJS.ErrnoException | null)?.code);
}

/** A unique value taken by, or a deadlock with, a transaction running at the same time. */
export function isClash(error: unknown): boolean {
  return CLASH.test(codeOf(error));
}

export function isBusy(error: unknown): boolean {
  return BUSY.test(codeOf(error));
}

export function isStorageFull(error: unknown): boolean {
  return FULL.test(codeOf(error));
}

export function isDamaged(error: unknown): boolean {
  return DAMAGED.test(codeOf(error));
}

export function isUnavailable(error: unknown): boolean {
  const missingSocket =
    codeOf(error) === 'ENOENT' && (error as NodeJS.ErrnoException).syscall === 'connect';
  return isBusy(error) || DOWN.test(codeOf(error)) || missingSocket || DROPPED.test(String(error));
}
