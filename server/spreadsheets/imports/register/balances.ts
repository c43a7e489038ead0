import { negate, ZERO, type Money } from '../../../../src/lib/domain/money';
import { cellText, ownCell, type Cell, type Row } from '../files/sheet';
import { sideOf } from './amounts';
import type { BalanceLayout } from './balanceColumns';
import { isNothing } from './blanks';
import { problemWith, type CellProblem } from './cellProblem';

/** Null while a question is open. */
type Read = Money | null | CellProblem;

const LETTER_SIDES: Record<string, 'debit' | 'credit' | undefined> = { d: 'debit', c: 'credit' };

/** Makes one signed balance of a row's balance, Dr/Cr mark and advance. */
export class BalanceReader {
  /** Some row has a due beside an advance, so that column may be a deposit, or be counted already. */
  private readonly isAdvanceUnclear: boolean;

  constructor(
    customers: readonly Row[],
    private readonly column: number | undefined,
    private readonly layout: BalanceLayout,
    private readonly amountOf: (cell: Cell) => Read,
  ) {
    this.isAdvanceUnclear =
      layout.advance !== undefined &&
      customers.some(row => {
        const [balance, advance] = [this.balance(row), this.advance(ownCell(row, layout.advance))];
        return (
          typeof balance === 'number' &&
          typeof advance === 'number' &&
          balance !== 0 &&
          advance !== 0 &&
          balance !== advance
        );
      });
  }

  read(row: Row): Read {
    const balance = this.balance(row);
    if (this.layout.advance === undefined || typeof balance !== 'number') {
      return balance;
    }
    const cell = ownCell(row, this.layout.advance);
    const advance = this.advance(cell);
    if (advance === 0 || advance === balance) {
      return balance;
    }
    return typeof advance === 'number' && this.isAdvanceUnclear
      ? problemWith('unclearAdvance', cellText(cell))
      : advance;
  }

  private amount(cell: Cell): Read {
    return isNothing(cell) ? ZERO : this.amountOf(cell);
  }

  /** Negative. A minus under "Advance" may repeat the heading, or reverse it. */
  private advance(cell: Cell): Read {
    const amount = this.amount(cell);
    if (typeof amount !== 'number' || amount === 0) {
      return amount;
    }
    const side = sideOf(cellText(cell).replace(/[^\p{L}\p{M}]/gu, ''));
    if (side === 'credit') {
      return amount;
    }
    return amount < 0 || side ? problemWith('unclearAdvance', cellText(cell)) : negate(amount);
  }

  private balance(row: Row): Read {
    const { isAdvance, side: sideColumn, isSideNamed } = this.layout;
    const cell = ownCell(row, this.column);
    const amount = isAdvance ? this.advance(cell) : this.amount(cell);
    const mark = ownCell(row, sideColumn);
    if (typeof amount !== 'number' || amount === 0 || isNothing(mark)) {
      return amount;
    }
    const text = cellText(mark);
    const side = sideOf(text) ?? (isSideNamed ? LETTER_SIDES[text.toLowerCase()] : undefined);
    if (side === 'credit') {
      return amount < 0 ? amount : negate(amount);
    }
    const isUnclear = side === 'debit' ? amount < 0 : isSideNamed;
    return isUnclear ? problemWith('amountSign', `${cellText(cell)} ${text}`) : amount;
  }
}
