import { serveJob } from '../exports/serveJob';
import { runImport } from './service';

void serveJob(runImport);
