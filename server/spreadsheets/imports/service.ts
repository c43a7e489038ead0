import { addMonths, dayIn, MAX_MONTHS_AHEAD, periodOf } from '../../../src/lib/domain/calendar';
import type { ImportAnswer, ImportOptions } from '../../../src/lib/domain/types/imports';
import { assignableAgent } from '../../business/agents/queries';
import { writeRecords } from '../../plumbing/db/companyLock';
import type { Database, Db } from '../../plumbing/db/database';
import { invalid } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { Job } from '../jobs/runJob';
import { previewOf } from './answer';
import { holdingsOf, type StoredHoldings } from './holdings';
import { planImport, type Plan } from './plan';
import { problemRowsWorkbook } from './problemRows';
import { UNANSWERED } from './questions';
import { readRegister, type Reading } from './register/readRegister';
import { savePlan } from './save';
import type { Upload } from './upload';

export interface ImportTask extends Upload {
  wanted: 'answer' | 'problemRows';
}

/** The preview refuses a wrong agent too, so that it never promises what the commit would refuse. */
async function requireAgents(db: Db, scope: Scope, options: ImportOptions): Promise<void> {
  if (options.agent_id) {
    await assignableAgent(db, scope, { id: options.agent_id });
  }
  for (const id of new Set(Object.values(options.area_agents ?? {}))) {
    await assignableAgent(db, scope, { id: id.toLowerCase(), field: 'area_agents' });
  }
}

async function planFor(
  db: Db,
  scope: Scope,
  reading: Reading,
  options: ImportOptions,
): Promise<{ plan: Plan; holdings: StoredHoldings }> {
  await requireAgents(db, scope, options);
  const holdings = await holdingsOf(
    db,
    scope,
    reading.rows.flatMap(row => row.boxKey ?? []),
  );
  return { plan: planImport(reading, holdings, options), holdings };
}

export async function runImport(
  database: Database,
  { scope, now, input }: Job<ImportTask>,
): Promise<ImportAnswer | Uint8Array> {
  const { file, options, wanted } = input;
  const today = dayIn(scope.timeZone, now);
  if (options.first_period && options.first_period > addMonths(periodOf(today), MAX_MONTHS_AHEAD)) {
    throw invalid('first_period', `Choose a month at most ${MAX_MONTHS_AHEAD} months ahead.`);
  }
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const reading = await readRegister(bytes, options, { today, timeZone: scope.timeZone });
  if (wanted === 'problemRows' || !options.commit) {
    const { plan } = await database.snapshot(db => planFor(db, scope, reading, options));
    return wanted === 'answer'
      ? previewOf(reading, plan, options)
      : problemRowsWorkbook(reading, plan);
  }
  // Planning under the company's lock makes a second import of the file skip what the first one saved.
  return writeRecords(database, scope, async tx => {
    const { plan, holdings } = await planFor(tx, scope, reading, options);
    const answer = previewOf(reading, plan, options);
    const [open] = answer.questions;
    if (open) {
      throw invalid(open, UNANSWERED[open]);
    }
    await savePlan(tx, scope, { plan, holdings, options, now });
    return { ...answer, imported: answer.ready };
  });
}
