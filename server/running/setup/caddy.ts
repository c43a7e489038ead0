// The one site that setup keeps in Caddy's configuration, which may hold other sites too.
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { StartupError } from '../../plumbing/startupError';
import { attempt } from './programs';

export const CADDYFILE = '/etc/caddy/Caddyfile';

const BEGIN = '# Begin of the site that cable-manager setup writes';
const END = '# End of the site that cable-manager setup writes';
const OWN_SITE = new RegExp(`${BEGIN}\n(.*?)\\{.*${END}`, 's');

/** Earlier names stay, since a phone can send its waiting payments only to the address it knows. */
export function withSite(caddyfile: string, domain: string, serverAddress: string): string {
  const earlier = OWN_SITE.exec(caddyfile)?.[1]?.match(/[^\s,]+/g) ?? [];
  const names = [...new Set([...earlier, domain])].join(', ');
  const site = `${BEGIN}\n${names} {\n\treverse_proxy ${serverAddress}\n}\n${END}`;
  return OWN_SITE.test(caddyfile)
    ? caddyfile.replace(OWN_SITE, site)
    : `${caddyfile.trimEnd()}\n\n${site}\n`;
}

/** Has Caddy read this text without running it. A Caddy without its admin port cannot reload. */
export function tryCaddyfile(text: string): { canReload: boolean } {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'cable-manager-'));
  try {
    // Among copies of its neighbours, which it may import.
    const file = path.join(folder, 'caddy/Caddyfile');
    cpSync(path.dirname(CADDYFILE), path.dirname(file), { recursive: true });
    // A copied link would lead back to the real file.
    rmSync(file);
    writeFileSync(file, text);
    const { ok, output, complaint } = attempt(['caddy', 'adapt', '--config', file]);
    if (!ok) {
      const reason = complaint.split('\n').pop()?.replaceAll(file, CADDYFILE);
      throw new StartupError(`Caddy would refuse ${CADDYFILE} with the new site in it. ${reason}`);
    }
    return { canReload: !(JSON.parse(output) as { admin?: { disabled?: true } }).admin?.disabled };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
