import { serveJob } from '../jobs/serveJob';
import { runImport } from './service';

void serveJob(runImport);
