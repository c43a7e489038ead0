// What setup prints when it has finished.
import { configuredKey } from '../data/secretKey';
import type { Settings } from '../../plumbing/settings';
import type { SetupRequest } from './request';
import { READ_LOG } from './service';

function forShell(word: string): string {
  return /^[\w@.+-]+$/.test(word) ? word : `'${word.replaceAll("'", "'\\''")}'`;
}

export function firstSteps({ domain, owner }: SetupRequest, { smtp }: Settings): string {
  const code = smtp
    ? 'Its 6-digit code comes by email.'
    : `This server sends no email, so read its 6-digit code here:\n  ${READ_LOG} | grep 'Mail to' | tail -n 1`;
  return `Cable Manager is running at https://${domain}

If you have no account yet, open that address, choose "Admin sign-in" and "Create an account",
and use ${owner}. No other email can sign up.
${code}`;
}

export function recoverySheet(
  { domain, owner }: SetupRequest,
  settings: Settings,
  backupUrl: string | undefined,
): string {
  const key = configuredKey(settings)?.toString('hex');
  const again = `sudo cable-manager setup ${domain} --owner ${forShell(owner)}`;
  const wayBack =
    settings.bucket && backupUrl
      ? `If this machine is lost, point ${domain} to a new one, install Cable Manager there, and run:

  ${again} \\
    --backup-url ${forShell(backupUrl)} \\
    --restore ${key}`
      : `The server sends no copy of the books off this machine, so a dead disk would take them and
their backups together. Make a bucket as in docs/backups.md, and run this for a new sheet:

  ${again} --backup-url URL`;
  return `================================ RECOVERY SHEET ================================
Print this, or keep it in a password manager. Keep it private, and off this machine.

Address  https://${domain}
Owner    ${owner}
Key      ${key}

${wayBack}
================================================================================`;
}
