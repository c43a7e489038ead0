import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { StartupError } from '../../plumbing/startupError';
import { readRequest, type SetupOptions } from './request';
import { requireRoot, runAsService } from './service';
import { SETTINGS_FILE } from './settingsFile';
import { setUp } from './setUp';

export function addSetupCommands(program: Command): void {
  program
    .command('setup')
    .description('run the server as a service behind HTTPS, on Debian or Ubuntu')
    .argument('<domain>', 'a name that points to this machine, such as bills.example.com')
    .requiredOption('--owner <email>', 'the only email that may sign up')
    .option('--backup-url <url>', 'a bucket for copies of the books, as in BACKUP_URL')
    .option('--restore <key>', 'start from the latest copy in the bucket')
    .option('--forwarded', 'skip the check of the domain, whose address forwards to this machine')
    .option('--wait <seconds>', 'how long to wait for the server, and for the certificate', '120')
    .option('--dry-run', 'check, and show the changes without making them')
    .action((domain: string, options: SetupOptions) => setUp(readRequest(domain, options)));

  program
    .command('as-service')
    .description("run another command as the service's user, with its settings")
    .argument('<command...>', 'such as: backup')
    .allowUnknownOption()
    .action((args: string[]) => {
      requireRoot();
      if (!existsSync(SETTINGS_FILE)) {
        throw new StartupError(`There is no ${SETTINGS_FILE}. Run "cable-manager setup" first.`);
      }
      process.exitCode = runAsService(args) ? 0 : 1;
    });
}
