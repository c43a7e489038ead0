import { Command, Option } from 'commander';
import { version } from '../../../package.json';
import { readSettings, type Settings } from '../../plumbing/settings';
import { backUpByHand, backUpDaily } from '../backups/backUp';
import { restore, type RestoreOptions } from '../backups/restore';
import { moveToPostgres } from '../move/moveToPostgres';
import { serve } from '../serving/serve';

const SETTINGS_HELP = `
Settings are environment variables, explained in docs/deployment.md:
  PORT, HOST, DATA_DIR, DATABASE_URL, SECRET_KEY, SMTP_URL, MAIL_FROM,
  TRUST_PROXY, BACKUP_DIR, BACKUP_KEEP`;

const settings = (): Settings => readSettings(process.env);

async function runServer(): Promise<void> {
  await serve(settings(), { dailyBackups: true });
}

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
  .command('backup')
  .description('copy the SQLite database, also while it is served')
  .argument('[file]', 'a new file, or a folder (default: BACKUP_DIR)')
  // The server runs this in a process of its own.
  .addOption(new Option('--daily').hideHelp())
  .action(async (file: string | undefined, { daily }: { daily?: true }) => {
    if (daily) {
      console.log(`Backed up to ${await backUpDaily(settings())}`);
      return;
    }
    console.log(`Backed up to ${await backUpByHand(settings(), file)}`);
    console.log('Copy it off this machine. The key is not in it, so keep a copy of that too.');
  });

program
  .command('restore')
  .description('check a backup and make it the SQLite database')
  .argument('<file>', 'the backup')
  .option('--replace', 'set the present database aside, if there is one')
  .option('--key <file>', "the backup's secret.key, to put into DATA_DIR")
  .addOption(
    new Option('--lost-key', 'restore all but the portal passwords, without the key').conflicts(
      'key',
    ),
  )
  .action(async (file: string, options: RestoreOptions) => {
    const { customers, payments, keptIn } = await restore(settings(), file, options);
    console.log(
      `Restored ${file} into ${settings().dataDir} (customers: ${customers}, payments: ${payments}).`,
    );
    if (keptIn) {
      console.log(`What it replaced is kept in ${keptIn}`);
    }
  });

program
  .command('move-to-postgres')
  .description('copy the SQLite database into the empty one at DATABASE_URL')
  .action(async () => {
    const { rows, balances } = await moveToPostgres(settings());
    console.log(`Moved to PostgreSQL. All ${rows} rows and all ${balances} balances are equal.`);
    console.log('Start the server with this DATABASE_URL and the same key.');
  });
