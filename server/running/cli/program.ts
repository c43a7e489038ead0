import { Command } from 'commander';
import { version } from '../../../package.json';
import { moveToPostgres } from '../move/moveToPostgres';
import { serve } from '../serving/serve';
import { addSetupCommands } from '../setup/command';
import { addBackupCommands, settings } from './backupCommands';
import { resetCodeFor } from './resetPassword';

const SETTINGS_HELP = `
Settings are environment variables, explained in docs/deployment.md:
  PORT, HOST, DATA_DIR, DATABASE_URL, SECRET_KEY, SMTP_URL, MAIL_FROM,
  TRUST_PROXY, SIGNUP, COMPANY_LIMIT_MB, BACKUP_DIR, BACKUP_KEEP, BACKUP_URL`;

const runServer = (): Promise<void> => serve(settings());

export const program = new Command('cable-manager')
  .description('Customers, bills and collection for a cable-TV operator.')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError('Run cable-manager --help for the commands.')
  .helpCommand(true)
  // Lets a mistyped command through to be named, instead of counted as an extra argument.
  .argument('[command]')
  .usage('[command] [options]')
  .action((command?: string) =>
    command ? program.error(`error: unknown command '${command}'`) : runServer(),
  );

program.command('serve').description('serve the API and the web app (default)').action(runServer);

program
  .command('reset-password')
  .description('print a code with which the owner sets a new password, with no mail')
  .argument('<email>', "the owner's")
  .action(async (email: string) => console.log(await resetCodeFor(settings(), email)));

addSetupCommands(program);
addBackupCommands(program);

program
  .command('move-to-postgres')
  .description('copy the SQLite database into the empty one at DATABASE_URL')
  .action(async () => {
    const { rows, balances } = await moveToPostgres(settings());
    console.log(`Moved to PostgreSQL. All ${rows} rows and all ${balances} balances are equal.`);
    console.log('Start the server with this DATABASE_URL and the same key.');
  });
