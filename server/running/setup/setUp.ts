import { readSettings } from '../../plumbing/settings';
import { failingAs, StartupError } from '../../plumbing/startupError';
import {
  bucketProblems,
  domainProblems,
  installProblems,
  missingPrograms,
  portProblems,
} from './checks';
import { changesFor, settingsTextFor } from './plan';
import type { SetupRequest } from './request';
import { requireRoot } from './service';
import { variablesIn } from './settingsFile';
import { firstSteps, recoverySheet } from './sheet';

function requireNone(problems: string[]): void {
  if (problems.length > 0) {
    const list = problems.map(problem => `- ${problem}`).join('\n');
    throw new StartupError(`Nothing was changed. Mend this first:\n${list}`);
  }
}

export async function setUp(request: SetupRequest): Promise<void> {
  requireRoot();
  requireNone(missingPrograms());
  const settingsText = settingsTextFor(request);
  const variables = variablesIn(settingsText);
  const settings = readSettings(variables);
  requireNone([
    ...installProblems(),
    ...portProblems(settings.port),
    ...(request.forwarded ? [] : await domainProblems(request.domain)),
    ...(await bucketProblems(request, settings)),
  ]);

  for (const { summary, details = [], make } of changesFor(request, settingsText, settings)) {
    console.log(summary);
    if (request.dryRun) {
      details.forEach(line => console.log(`    ${line}`));
    } else {
      await failingAs('That failed', async () => make());
    }
  }
  console.log(
    request.dryRun
      ? '\nThis was a dry run. Nothing was changed.'
      : `\n${firstSteps(request, settings)}\n\n${recoverySheet(request, settings, variables.BACKUP_URL)}`,
  );
}
