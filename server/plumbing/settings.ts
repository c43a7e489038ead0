import { isIP } from 'node:net';
import path from 'node:path';
import { StartupError } from './startupError';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | null;
  /** 64 hex digits. Null means the key file in `dataDir`. */
  secretKey: string | null;
  smtp: { url: string; from: string } | null;
  /** How many reverse proxies stand before the server. */
  trustedProxies: number;
  backupDir: string;
  /** How many daily backups are kept. With 0 none is taken. */
  backupKeep: number;
}

type Environment = Record<string, string | undefined>;

const SWITCH: Record<string, string> = { true: '1', on: '1', false: '0', off: '0' };

function isUrl(text: string, protocols: string[]): boolean {
  return URL.canParse(text) && protocols.includes(new URL(text).protocol);
}

export function readSettings(environment: Environment): Settings {
  // The value stays out of the message, since several of them hold secrets.
  const read = (name: string, rule: string, passes: (value: string) => boolean): string | null => {
    const value = environment[name]?.trim() || null;
    if (value !== null && !passes(value)) {
      throw new StartupError(`${name} must be ${rule}.`);
    }
    return value;
  };
  const proxies = (value: string): string => SWITCH[value.toLowerCase()] ?? value;

  const port = read(
    'PORT',
    'a number from 0 to 65535',
    value => /^\d+$/.test(value) && Number(value) <= 65535,
  );
  const host = read(
    'HOST',
    'an IP address or a host name',
    value => isIP(value) > 0 || /^[\w.-]+$/.test(value),
  );
  const smtpUrl = read('SMTP_URL', 'an smtp:// or smtps:// address', value =>
    isUrl(value, ['smtp:', 'smtps:']),
  );
  const from = read('MAIL_FROM', 'an email address', value => /^.*\S@\S+$/.test(value));
  const trust = read('TRUST_PROXY', 'true, false or the number of proxies (up to 9)', value =>
    /^\d$/.test(proxies(value)),
  );
  if (smtpUrl && !from) {
    throw new StartupError('MAIL_FROM must be set when SMTP_URL is.');
  }
  const keep = read('BACKUP_KEEP', 'a number from 0 to 9999', value => /^\d{1,4}$/.test(value));
  const dataDir = path.resolve(environment.DATA_DIR || 'data');
  return {
    port: Number(port ?? 4000),
    host: host ?? '127.0.0.1',
    dataDir,
    databaseUrl: read('DATABASE_URL', 'a postgres:// address', value =>
      /^postgres(ql)?:\/\//.test(value),
    ),
    secretKey: read('SECRET_KEY', '64 hex digits', value => /^[\da-f]{64}$/i.test(value)),
    smtp: smtpUrl && from ? { url: smtpUrl, from } : null,
    trustedProxies: Number(proxies(trust ?? '0')),
    backupDir: path.resolve(environment.BACKUP_DIR || path.join(dataDir, 'backups')),
    backupKeep: Number(keep ?? 7),
  };
}
