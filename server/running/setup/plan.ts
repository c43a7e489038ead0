import { statSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { readSettings, type Settings } from '../../plumbing/settings';
import { CADDYFILE, tryCaddyfile, withSite } from './caddy';
import { running, textOf, writing, type Change } from './changes';
import { firstFreePort } from './ports';
import type { SetupRequest } from './request';
import { restoring } from './restoring';
import { hasServiceUser, SERVICE, SERVICE_HOME, UNIT_FILE, unitFor } from './service';
import { SETTINGS_FILE, variablesIn, withVariables } from './settingsFile';
import { waitForCertificate, waitForServer } from './waiting';

const NEW_SETTINGS =
  '# Explained in docs/deployment.md. After a change: sudo systemctl restart cable-manager\n';

/** The settings file as it will be. The operator's own lines stay. */
export function settingsTextFor({ owner, backupUrl }: SetupRequest): string {
  const text = textOf(SETTINGS_FILE);
  const present = variablesIn(text);
  return withVariables(text || NEW_SETTINGS, {
    DATA_DIR: present.DATA_DIR || SERVICE_HOME,
    ...(!text && { PORT: String(firstFreePort(readSettings({}).port)) }),
    ...(readSettings(present).trustedProxies === 0 && { TRUST_PROXY: 'true' }),
    SIGNUP: owner,
    ...(backupUrl && { BACKUP_URL: backupUrl }),
  });
}

function addressOf({ host, port }: Settings): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}

/** Everything that setup will do, in order. Working it out changes nothing. */
export function changesFor(
  request: SetupRequest,
  settingsText: string,
  settings: Settings,
): Change[] {
  const { domain, restore, waitSeconds } = request;
  const serverAddress = addressOf(settings);
  const caddyfile = withSite(textOf(CADDYFILE), domain, serverAddress);
  const { canReload } = tryCaddyfile(caddyfile);
  const newUser = [
    running(
      'useradd',
      '--system',
      '--user-group',
      `--home-dir=${SERVICE_HOME}`,
      '--shell=/usr/sbin/nologin',
      SERVICE,
    ),
  ];
  return [
    ...(hasServiceUser() ? [] : newUser),
    running('install', '-d', '-m', '700', '-o', SERVICE, '-g', SERVICE, SERVICE_HOME),
    ...writing(SETTINGS_FILE, settingsText, 0o600),
    ...(restore ? restoring(restore, settings) : []),
    ...writing(UNIT_FILE, unitFor(settings), 0o644),
    running('systemctl', 'daemon-reload'),
    running('systemctl', 'enable', SERVICE, 'caddy'),
    running('systemctl', 'restart', SERVICE),
    { summary: 'Wait for the server', make: () => waitForServer(serverAddress, waitSeconds) },
    ...writing(CADDYFILE, caddyfile, statSync(CADDYFILE).mode),
    running('systemctl', canReload ? 'reload-or-restart' : 'restart', 'caddy'),
    { summary: 'Wait for the certificate', make: () => waitForCertificate(domain, waitSeconds) },
  ];
}
