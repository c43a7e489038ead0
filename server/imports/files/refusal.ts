import {
  causeText,
  FILE_CAUSES,
  type CauseValues,
  type FileCause,
} from '../../../src/lib/domain/importProblems';

/** A file that is not read at all. */
export class FileRefusal extends Error {
  constructor(
    readonly reason: FileCause,
    readonly values: CauseValues = {},
  ) {
    super(causeText(FILE_CAUSES[reason], values));
  }
}

export function overLimit(reason: FileCause, limit: number): FileRefusal {
  return new FileRefusal(reason, { limit: limit.toLocaleString('en-US') });
}
