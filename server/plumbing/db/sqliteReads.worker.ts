// The thread's side of `ReadingThread`.
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { failureOf } from '../threads';
import type { Statement } from './prepared';
import { executeOn, openReader } from './sqliteConnection';

const port = parentPort as MessagePort;
const connection = openReader(workerData as string);
const execute = executeOn(connection);

port.on('message', (statement: Statement | null) => {
  if (statement) {
    execute(statement).then(
      result => port.postMessage({ result }),
      error => port.postMessage({ failure: failureOf(error) }),
    );
  } else {
    connection.close();
    port.close();
  }
});
