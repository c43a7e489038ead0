import { Option, type Command } from 'commander';
import { readSettings, type Settings } from '../../plumbing/settings';
import { backUpByHand, backUpDaily } from '../backups/backUp';
import { copiesIn } from '../bucket/copies';
import { bucketOf, sendCopy } from '../bucket/send';
import { forgetKey } from '../recovery/forgetKey';
import { restore, type Restored, type RestoreOptions } from '../recovery/restore';

interface BackupOptions {
  bucket?: boolean;
  ifDue?: boolean;
}

export const settings = (): Settings => readSettings(process.env);

async function backUp(file: string | undefined, { bucket, ifDue }: BackupOptions): Promise<string> {
  if (bucket) {
    return sendCopy(settings(), { ifChanged: ifDue });
  }
  if (ifDue) {
    const daily = await backUpDaily(settings());
    return daily ? `Backed up to ${daily}` : '';
  }
  return `Backed up to ${await backUpByHand(settings(), file)}
Copy it off this machine. The key is not in it, so keep a copy of that too.`;
}

function reportOf({ source, customers, payments, keptIn, beyond }: Restored): string[] {
  const lines = [
    `Restored ${source} into ${settings().dataDir} (customers: ${customers}, payments: ${payments}).`,
    'Everybody is signed out. After a new sign-in, phones send their unsent payments, and hand in those\nthat the backup lacks under "Payments to review". Decide those before you enter any by hand.',
  ];
  if (!keptIn) {
    return lines;
  }
  lines.push(`What it replaced is kept in ${keptIn}`);
  if (!beyond) {
    return [...lines, 'No books could be read there, so what came after the backup is unknown.'];
  }
  const edits = 'Later visits and edits, such as a new price or address, are undone too.';
  return beyond.length === 0
    ? [...lines, `It held no payment, bill or customer beyond the backup. ${edits}`]
    : [...lines, 'Beyond the backup, it held:', ...beyond.map(line => `  ${line}`), edits];
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the database, also while it is served')
    .argument('[file]', 'a new file, or a folder (default: BACKUP_DIR)')
    .option('--bucket', 'send an encrypted copy to BACKUP_URL instead')
    // The server runs this in a process of its own.
    .addOption(new Option('--if-due').hideHelp())
    .action(async (file: string | undefined, options: BackupOptions, command: Command) => {
      if (file && options.bucket) {
        command.error('error: give a file or --bucket, not both');
      }
      console.log(await backUp(file, options));
    });

  program
    .command('copies')
    .description('list the copies at BACKUP_URL, newest first')
    .action(async () => {
      const names = (await copiesIn(bucketOf(settings()))).map(copy => copy.name);
      console.log(names.join('\n') || 'The bucket has no copy yet.');
    });

  program
    .command('restore')
    .description('check a backup and make it the SQLite database')
    .argument('[file]', 'the backup, or with --bucket the name of a copy')
    .option('--bucket', 'restore from BACKUP_URL: the named copy, or else the latest')
    .option('--replace', 'set the present database aside, if there is one')
    .option('--key <file>', "the backup's secret.key, to put into DATA_DIR")
    .addOption(
      new Option('--lost-key', 'restore all but the portal passwords, without the key').conflicts([
        'key',
        'bucket',
      ]),
    )
    .action(async (file: string | undefined, options: RestoreOptions, command: Command) => {
      if (!file && !options.bucket) {
        command.error("error: missing required argument 'file', or --bucket");
      }
      console.log(reportOf(await restore(settings(), file, options)).join('\n'));
    });

  program
    .command('forget-key')
    .description('go on without a lost key, which costs only the portal passwords')
    .action(async () => {
      const { cleared, backup } = await forgetKey(settings());
      if (backup) {
        console.log(`Backed up to ${backup}, in case the key turns up.`);
      }
      console.log(`Portal passwords cleared: ${cleared}. All else is kept.`);
      console.log('The next start takes SECRET_KEY or makes a new key. Keep a copy of that one.');
    });
}
