export type BackupWarning = 'failed' | 'old' | 'on_one_machine';

export interface Backups {
  /** Null while backups succeed and leave the machine. */
  warning: BackupWarning | null;
}
