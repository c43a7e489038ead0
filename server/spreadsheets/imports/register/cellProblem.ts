import type { CauseValues, RowCause } from '../../../../src/lib/domain/importProblems';

/** Why a cell cannot be read. It is returned and not thrown, because a file may hold 100,000 of them. */
export class CellProblem {
  constructor(
    readonly cause: RowCause,
    readonly values: CauseValues = {},
  ) {}
}

const MAX_SHOWN = 60;

export function shortened(text: string): string {
  return text.length > MAX_SHOWN
    ? `${[...text.slice(0, MAX_SHOWN + 1)].slice(0, -1).join('')}…`
    : text;
}

export function problemWith(cause: RowCause, value: string, more?: CauseValues): CellProblem {
  return new CellProblem(cause, { value: shortened(value), ...more });
}
