// What people write in a cell that has no value of its own.
import type { Cell, Row } from '../files/sheet';

const NOTHING = /^(?:\p{Sc}|rs\.?)? *[-\u2013\u2014]+$|^(nil|none|शून्य)$/iu;
// A balance of "n/a" is unknown, which is not the same as none.
const UNKNOWN = /^(n\/?a|n\.a\.?|null|nan|s\/n|\?+)$/i;
const NO_BOX =
  /^([^\p{L}\p{N}]+|[0०০٠]+|x+|(no|not|without|sin) ?(box|stb|available|given|caja|deco|decodificador|tiene)?|analog(ue)?|direct|pending|unknown|tbd|pendiente|ninguno|नहीं( है)?)$/iu;
const DITTO =
  /^([-\u2013\u2014 ]*(do|ditto|same|same as above|[ií]dem|वही|उपरोक्त|["“”„〃]+|''|’’|,,)\.?[-\u2013\u2014 ]*)$/iu;
const MAX_DITTO = 20;

export function isNothing(cell: Cell): boolean {
  return cell === '' || (typeof cell === 'string' && NOTHING.test(cell));
}

export function isBlank(cell: Cell): boolean {
  return isNothing(cell) || (typeof cell === 'string' && UNKNOWN.test(cell));
}

export function saysNoBox(text: string): boolean {
  return NO_BOX.test(text);
}

/** Writes out each ditto mark in the row itself, so that a row to fix still makes sense alone. */
export function fillDittos(customers: readonly Row[], column: number): void {
  let above: Cell = '';
  for (const { cells } of customers) {
    const cell = cells[column];
    if (typeof cell === 'string' && cell.length < MAX_DITTO && DITTO.test(cell)) {
      cells[column] = above;
    }
    above = cells[column] ?? '';
  }
}
