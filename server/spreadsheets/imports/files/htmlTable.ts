import { Parser } from 'htmlparser2';
import { FileError } from './fileError';
import { fieldValue, isSetApart, isUnseen } from './htmlElements';
import {
  checkedLength,
  cleanText,
  isFilled,
  loadedSheet,
  putCell,
  putMergedCell,
  RowCollector,
  TOP_ROWS,
  type HeadingTests,
  type Row,
  type Sheet,
} from './sheet';

const MAX_DEPTH = 200;
const SLICE = 64 * 1024;
// Leaves room for a logo written into the page.
const MAX_BETWEEN_TAGS = 2 * 1024 * 1024;
const LIST_WIDTH = 3;

interface OpenCell {
  text: string;
  column: number;
  rowSpan: number;
  isBanner: boolean;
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
  /** For each open element, whether it is set apart from the text around it. */
  private readonly open: boolean[] = [];
  /** The depths at which a hidden element, and a table that is only a cell's value, were opened. */
  private unseenFrom = Infinity;
  private innerFrom = Infinity;
  /** The present table's first rows that have not been searched for headings yet. */
  private unsearched: Row[] = [];
  private hasHeadings = false;
  private hanging = new Map<number, { text: string; lastRow: number }>();

  constructor(private readonly headings: HeadingTests) {}

  get isInRow(): boolean {
    return this.row !== null;
  }

  onopentag(tag: string, attributes: Record<string, string>): void {
    this.sinceTag = 0;
    const depth = this.open.push(isSetApart(tag, attributes));
    if (depth > MAX_DEPTH) {
      throw new FileError('damaged');
    }
    if (tag === 'table' && depth < this.innerFrom && this.isInListCell()) {
      this.innerFrom = depth;
    }
    const isStructure = depth < this.innerFrom;
    if (isStructure && tag === 'table') {
      this.startTable();
    } else if (isStructure && tag === 'tr') {
      this.startRow();
    } else if (isStructure && (tag === 'td' || tag === 'th')) {
      this.startCell(attributes);
    } else if (this.cell) {
      if (isUnseen(tag, attributes)) {
        this.unseenFrom = Math.min(this.unseenFrom, depth);
      }
      this.write(this.open.at(-1) ? '\n' : '');
      this.write(fieldValue(tag, attributes));
    }
  }

  ontext(text: string): void {
    if (this.cell) {
      this.write(text.replace(/[ \t\r\n]+/g, ' '));
    }
  }

  onclosetag(tag: string): void {
    const depth = this.open.length;
    const isStructure = depth < this.innerFrom;
    const wasApart = this.open.pop();
    if (isStructure && (tag === 'td' || tag === 'th')) {
      this.endCell();
    } else if (isStructure && tag === 'tr') {
      this.endRow();
    } else if (isStructure && tag === 'table') {
      this.endTable();
    } else if (wasApart) {
      this.write('\n');
    }
    if (depth === this.unseenFrom) {
      this.unseenFrom = Infinity;
    }
    if (depth === this.innerFrom) {
      this.innerFrom = Infinity;
    }
  }

  private write(text: string): void {
    if (this.cell && text !== '' && this.unseenFrom === Infinity) {
      this.cell.text = checkedLength(this.cell.text + text);
    }
  }

  /** A table in a cell of the list is that cell's value. Anywhere else it is page layout. */
  private isInListCell(): boolean {
    if (!this.cell || this.cell.isBanner) {
      return false;
    }
    const isPastFirst = this.cell.column > 0;
    this.hasHeadings ||= this.unsearched
      .splice(0)
      .some(
        ({ cells }) =>
          (isPastFirst && cells.filter(isFilled).length >= LIST_WIDTH) ||
          this.headings.isHeader(cells),
      );
    return this.hasHeadings;
  }

  private startTable(): void {
    this.cell = null;
    this.unseenFrom = Infinity;
    if (this.row?.cells.length === 0) {
      this.rowCount -= 1;
    }
    this.endTable();
  }

  private endTable(): void {
    this.endRow();
    this.hanging.clear();
    this.unsearched = [];
    this.hasHeadings = false;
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
      if (this.unsearched.length < TOP_ROWS) {
        this.unsearched.push(this.row);
      }
    }
    this.row = null;
  }

  private startCell(attributes: Record<string, string>): void {
    this.endCell();
    while (this.hanging.has(this.column)) {
      this.column += 1;
    }
    const columns = spanOf(attributes.colspan);
    this.cell = {
      text: '',
      column: this.column,
      rowSpan: spanOf(attributes.rowspan),
      isBanner: this.column === 0 && columns > 1,
    };
    this.column += columns;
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

export function readHtmlTable(html: string, headings: HeadingTests): Sheet {
  const reader = new TableReader(headings);
  const parser = new Parser(reader);
  for (let start = 0; start < html.length; start += SLICE) {
    // The parser keeps all of an unfinished tag, however many attributes it has.
    reader.sinceTag += SLICE;
    if (reader.sinceTag > MAX_BETWEEN_TAGS) {
      throw new FileError('tooMuchInside');
    }
    parser.write(html.slice(start, start + SLICE));
  }
  if (reader.isInRow) {
    // The download was cut off, perhaps in the middle of a number.
    throw new FileError('damaged');
  }
  parser.end();
  if (reader.collector.rows.length === 0) {
    throw new FileError('notRegister');
  }
  return loadedSheet(reader.collector.rows);
}
