import { exitWith, serve } from './serve';
import { readSettings } from './settings';

async function main(): Promise<void> {
  await serve(readSettings(process.env));
}

main().catch(exitWith);
