import { Parser } from 'htmlparser2';
import { FileRefusal } from './refusal';
import {
  checkedLength,
  cleanText,
  loadedSheet,
  putCell,
  putMergedCell,
  RowCollector,
  type Row,
  type Sheet,
} from './sheet';

const MAX_DEPTH = 200;
const SLICE = 64 * 1024;
// Leaves room for a logo written into the page.
const MAX_BETWEEN_TAGS = 2 * 1024 * 1024;
const UNSEEN = new Set(['script', 'style']);
const LINE_BREAKING = new Set(['br', 'p', 'div']);

interface OpenCell {
  text: string;
  column: number;
  rowSpan: number;
}

function spanOf(attribute: string | undefined): number {
  return Math.max(1, Number.parseInt(attribute ?? '', 10) || 1);
}

/** Stacks the rows of every table, as a spreadsheet does when it opens the page. */
class TableReader {
  readonly collector = new RowCollector();
  sinceTag = 0;
  private row: Row | null = null;
  private cell: OpenCell | null = null;
  private rowCount = 0;
  private column = 0;
  private depth = 0;
  private unseen = false;
  private hanging = new Map<number, { text: string; lastRow: number }>();

  onopentag(tag: string, attributes: Record<string, string>): void {
    this.sinceTag = 0;
    if (++this.depth > MAX_DEPTH) {
      throw new FileRefusal('damaged');
    }
    this.unseen = UNSEEN.has(tag);
    if (tag === 'table') {
      // A cell that holds a table is page layout, and no row of the list.
      this.cell = null;
      if (this.row?.cells.length === 0) {
        this.rowCount -= 1;
      }
      this.endRow();
      this.hanging.clear();
    } else if (tag === 'tr') {
      this.startRow();
    } else if (tag === 'td' || tag === 'th') {
      this.startCell(attributes);
    } else if (this.cell && LINE_BREAKING.has(tag)) {
      this.cell.text += '\n';
    }
  }

  ontext(text: string): void {
    if (this.cell && !this.unseen) {
      this.cell.text = checkedLength(this.cell.text + text.replace(/[ \t\r\n]+/g, ' '));
    }
  }

  onclosetag(tag: string): void {
    this.depth -= 1;
    this.unseen = false;
    if (tag === 'td' || tag === 'th') {
      this.endCell();
    } else if (tag === 'tr') {
      this.endRow();
    }
  }

  private startRow(): void {
    this.endRow();
    const row: Row = { number: ++this.rowCount, cells: [] };
    for (const [column, { text, lastRow }] of this.hanging) {
      if (lastRow < row.number) {
        this.hanging.delete(column);
      } else {
        putMergedCell(row, column, text);
      }
    }
    this.row = row;
    this.column = 0;
  }

  private endRow(): void {
    this.endCell();
    if (this.row) {
      this.collector.add(this.row);
    }
    this.row = null;
  }

  private startCell(attributes: Record<string, string>): void {
    this.endCell();
    while (this.hanging.has(this.column)) {
      this.column += 1;
    }
    this.cell = { text: '', column: this.column, rowSpan: spanOf(attributes.rowspan) };
    this.column += spanOf(attributes.colspan);
  }

  private endCell(): void {
    if (this.cell && this.row) {
      const { column, rowSpan } = this.cell;
      const text = cleanText(checkedLength(this.cell.text)).replace(/\s+/g, gap =>
        gap.includes('\n') ? '\n' : ' ',
      );
      putCell(this.row, column, text);
      if (rowSpan > 1) {
        this.hanging.set(column, { text, lastRow: this.row.number + rowSpan - 1 });
      }
    }
    this.cell = null;
  }
}

export function readHtmlTable(html: string): Sheet {
  const reader = new TableReader();
  const parser = new Parser(reader);
  for (let start = 0; start < html.length; start += SLICE) {
    // The parser keeps all of an unfinished tag, however many attributes it has.
    reader.sinceTag += SLICE;
    if (reader.sinceTag > MAX_BETWEEN_TAGS) {
      throw new FileRefusal('tooMuchInside');
    }
    parser.write(html.slice(start, start + SLICE));
  }
  parser.end();
  if (reader.collector.rows.length === 0) {
    throw new FileRefusal('notRegister');
  }
  return loadedSheet(reader.collector.rows);
}
