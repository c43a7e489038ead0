import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { StartupError } from '../../plumbing/startupError';
import { isServiceRunning, READ_LOG } from './service';

const TRY_MS = 5000;

/** Null once `ask` gives 200. Otherwise the last failure, when the time is up or `goOn` says no. */
async function untilAnswered(
  seconds: number,
  ask: (signal: AbortSignal) => Promise<number | undefined>,
  goOn = (): boolean => true,
): Promise<string | null> {
  const deadline = performance.now() + seconds * 1000;
  for (;;) {
    const failure = await ask(AbortSignal.timeout(TRY_MS)).then(
      status => (status === 200 ? null : `status ${status}`),
      (error: NodeJS.ErrnoException) => error.code ?? error.message,
    );
    if (failure === null || performance.now() > deadline || !goOn()) {
      return failure;
    }
    await sleep(250);
  }
}

export async function waitForServer(serverAddress: string, seconds: number): Promise<void> {
  const ask = async (signal: AbortSignal): Promise<number> =>
    (await fetch(`http://${serverAddress}/health`, { method: 'HEAD', signal })).status;
  if (await untilAnswered(seconds, ask, isServiceRunning)) {
    throw new StartupError(`The server did not start. To see why, run: ${READ_LOG} -n 20`);
  }
}

/**
 * Asks this machine's own Caddy, since many networks cannot reach their public address from inside.
 * A trusted certificate shows that its authority got through from outside.
 */
export async function waitForCertificate(domain: string, seconds: number): Promise<void> {
  const failure = await untilAnswered(seconds, async signal => {
    const request = https.get('https://127.0.0.1/health', { headers: { host: domain }, signal });
    const [answer] = (await once(request, 'response')) as [IncomingMessage];
    return answer.resume().statusCode;
  });
  if (failure) {
    throw new StartupError(
      `The server runs, but https://${domain} does not work yet (${failure}). Caddy gets its certificate only if the domain points here and every firewall lets in ports 80 and 443. Mend that and run setup again. Caddy's own reason: sudo journalctl -u caddy -n 20`,
    );
  }
}
