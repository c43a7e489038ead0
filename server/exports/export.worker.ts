import { booksWorkbook } from './books';
import type { DayRange } from './extract';
import { serveJob } from '../jobs/serveJob';

void serveJob<DayRange, Uint8Array>((database, { scope, input }) =>
  database.snapshot(db => booksWorkbook(db, scope, input)),
);
