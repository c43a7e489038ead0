// Cells that hold names, labels and numbers that are not quantities.
import { isStorable } from '../../../../src/lib/domain/fields';
import { MAX_TEXT } from '../../../../src/lib/domain/limits';
import { parsePhone } from '../../../../src/lib/domain/phone';
import { cellText, type Cell } from '../files/sheet';
import { isBlank, saysNoBox } from './blanks';
import { CellProblem, problemWith } from './cellProblem';

const SCIENTIFIC = /^\d+([.,]\d+E\+?|E\+)\d+$/i;
// Programs that hold the column as numbers write "9876500001.0" or "9,876,500,001".
const WRITTEN_AS_QUANTITY = /^[1-9](\d{6,14}|\d{0,2}(,\d{2,3}){2,5},\d{3})(\.00?)?$/;

export function plainText(cell: Cell, limit = MAX_TEXT): string | CellProblem {
  const text = cellText(cell);
  if (text.length > limit) {
    return new CellProblem('tooLong', { limit: String(limit) });
  }
  return isStorable(text) ? text : new CellProblem('notText');
}

export function oneLine(cell: Cell): string | CellProblem {
  return plainText(cellText(cell).replace(/\s+/g, ' '));
}

/** Digits that are a label and not a quantity, which is what spreadsheets damage. */
export function identifier(cell: Cell): string | CellProblem {
  const text = cellText(cell).replace(/^['`\u2018\u2019]\s*/, '');
  if (typeof cell === 'object') {
    return problemWith('becameDate', text);
  }
  if (SCIENTIFIC.test(text)) {
    return problemWith('damagedNumber', text);
  }
  if (WRITTEN_AS_QUANTITY.test(text)) {
    return text.replace(/,|\..*/g, '');
  }
  return isBlank(text) ? '' : plainText(text.replace(/[\t\n]+/g, ' '));
}

export function phoneOf(cell: Cell): string | CellProblem {
  const text = identifier(cell);
  if (text instanceof CellProblem) {
    return text;
  }
  return /^(0(\.00?)?)?$/.test(text) ? '' : (parsePhone(text) ?? problemWith('phone', text));
}

export function boxNumber(cell: Cell): string | CellProblem {
  const box = identifier(cell);
  return box === '' || (typeof box === 'string' && saysNoBox(box)) ? new CellProblem('noBox') : box;
}

export function groupName(cell: Cell): string | CellProblem {
  return isBlank(cell) ? '' : oneLine(cell);
}
