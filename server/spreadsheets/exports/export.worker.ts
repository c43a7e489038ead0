import { serveJob, untilAbandoned } from '../jobs/serveJob';
import { booksWorkbook } from './books';
import type { DayRange } from './extract';

void serveJob<DayRange, Uint8Array>((database, job) =>
  database.snapshot(db => booksWorkbook(untilAbandoned(db, job), job.scope, job.input)),
);
