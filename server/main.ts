import './smallHeap';
import { program } from './cli/program';
import { exitWith } from './serve';

program.parseAsync().catch(exitWith);
