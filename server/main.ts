import './running/serving/smallHeap';
import { program } from './running/cli/program';
import { exitWith } from './running/serving/serve';

program.parseAsync().catch(exitWith);
