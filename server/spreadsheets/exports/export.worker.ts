import { serveJob } from '../jobs/serveJob';
import { booksWorkbook } from './books';
import type { DayRange } from './extract';

void serveJob<DayRange, Uint8Array>((database, { scope, input }) =>
  database.snapshot(db => booksWorkbook(db, scope, input)),
);
