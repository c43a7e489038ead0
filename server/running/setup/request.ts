import { domainToASCII } from 'node:url';
import { email } from '../../../src/lib/domain/fields';
import { StartupError } from '../../plumbing/startupError';

export interface SetupOptions {
  owner: string;
  backupUrl?: string;
  /** The key of the copies in the bucket. */
  restore?: string;
  forwarded?: true;
  wait: string;
  dryRun?: true;
}

export interface SetupRequest extends Omit<SetupOptions, 'wait'> {
  domain: string;
  waitSeconds: number;
}

// The last label begins with a letter, which rules out an IP address.
const DOMAIN = /^(?=.{1,253}$)([a-z\d]([a-z\d-]{0,61}[a-z\d])?\.)+[a-z][a-z\d-]{0,61}[a-z\d]$/;

/** What passes here is safe to write into the Caddyfile and the settings. */
export function readRequest(typedDomain: string, { wait, ...options }: SetupOptions): SetupRequest {
  const name = typedDomain.replace(/^https?:\/\/|\/$/g, '');
  // domainToASCII would drop a path, or a line break, without a word.
  const domain = /[\s/\\?#]/.test(name) ? '' : domainToASCII(name);
  const owner = options.owner.trim().toLowerCase();
  const rules: [holds: boolean, otherwise: string][] = [
    [DOMAIN.test(domain), 'DOMAIN must be a name such as bills.example.com, with no port or path.'],
    [email.isValidSync(owner) && /^[^\s,]+$/.test(owner), '--owner must be one email address.'],
    [/^\S*$/.test(options.backupUrl ?? ''), '--backup-url must have no spaces.'],
    [
      options.restore === undefined || /^[\da-f]{64}$/i.test(options.restore),
      '--restore must be the 64 hex digits of the key.',
    ],
    [/^\d{1,4}$/.test(wait), '--wait must be a number of seconds.'],
  ];
  const broken = rules.find(([holds]) => !holds);
  if (broken) {
    throw new StartupError(broken[1]);
  }
  return { ...options, domain, owner, waitSeconds: Number(wait) };
}
