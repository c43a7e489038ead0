import { FileError } from './fileError';
import { numberCell, type NumberFormat } from './numberFormats';
import {
  checkedLength,
  cleanText,
  isFilled,
  putCell,
  putMergedCell,
  RowCollector,
  type Cell,
  type Row,
} from './sheet';
import type { Attributes, PartReader, WorkbookParts } from './workbookParts';

export interface Workbook {
  parts: WorkbookParts;
  sharedStrings: string[];
  formats: NumberFormat[];
  countsFrom1904: boolean;
}

const MAX_SHARED_STRINGS = 1_500_000;
const RANGE = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/;

function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at += 1) {
    column = column * 26 + address.charCodeAt(at) - 64;
  }
  return column - 1;
}

/** Joins the pieces of a cell's value, leaving out the pronunciation guides of East Asian text. */
class ValueReader {
  private value: string | null = null;
  private inValue = false;
  private inGuide = false;

  open(tag: string): void {
    this.inGuide ||= tag === 'rPh';
    this.inValue = (tag === 't' || tag === 'v') && !this.inGuide;
    if (this.inValue) {
      this.value ??= '';
    }
  }

  text(text: string): void {
    if (this.inValue) {
      this.value = checkedLength(this.value + text);
    }
  }

  close(tag: string): void {
    this.inValue = false;
    this.inGuide &&= tag !== 'rPh';
  }

  take(): string | null {
    const { value } = this;
    this.value = null;
    return value;
  }
}

function storedText(stored: string): string {
  // V8 slices strings above 12 characters, and a slice would keep the parser's whole chunk alive.
  const copy = stored.length > 12 ? Buffer.from(stored).toString() : stored;
  const text = copy.replace(/_x([\da-f]{4})_/gi, (_, hex: string) =>
    String.fromCharCode(Number.parseInt(hex, 16)),
  );
  return cleanText(text.replace(/\r\n?/g, '\n'));
}

export async function readSharedStrings(parts: WorkbookParts, path: string): Promise<string[]> {
  const strings: string[] = [];
  const value = new ValueReader();
  await parts.read(path, {
    open: tag => value.open(tag),
    text: text => value.text(text),
    close(tag) {
      value.close(tag);
      if (tag === 'si') {
        if (strings.push(storedText(value.take() ?? '')) > MAX_SHARED_STRINGS) {
          throw new FileError('tooMuchInside');
        }
      }
    },
  });
  return strings;
}

class WorksheetReader implements PartReader {
  readonly collector = new RowCollector();
  hasEnough?: () => boolean;
  private readonly value = new ValueReader();
  private row: Row = { number: 0, cells: [] };
  private rowsByNumber?: Map<number, Row>;
  private column = -1;
  private cell: Attributes = {};
  private isFormula = false;

  constructor(private readonly workbook: Workbook) {}

  open(tag: string, attributes: Attributes): void {
    if (tag === 'c') {
      this.cell = attributes;
      this.column = attributes.r ? columnOf(attributes.r) : this.column + 1;
      this.isFormula = false;
    } else if (tag === 'row') {
      this.row = { number: Number(attributes.r) || this.row.number + 1, cells: [] };
      this.column = -1;
    } else if (tag === 'f') {
      this.isFormula = true;
    } else if (tag === 'mergeCell') {
      this.fillDown(attributes.ref ?? '');
    } else {
      this.value.open(tag);
    }
  }

  text(text: string): void {
    this.value.text(text);
  }

  close(tag: string): void {
    this.value.close(tag);
    if (tag === 'c') {
      const cell = this.cellOf(this.value.take());
      if (isFilled(cell)) {
        putCell(this.row, this.column, cell);
      }
    } else if (tag === 'row') {
      this.collector.add(this.row);
    }
  }

  private cellOf(stored: string | null): Cell {
    const { t: type = 'n', s: style = 0 } = this.cell;
    if (!stored) {
      const isSavedBlank = stored === '' && type === 'str';
      return this.isFormula && !isSavedBlank ? { kind: 'unsaved' } : '';
    }
    const { formats, countsFrom1904, sharedStrings } = this.workbook;
    switch (type) {
      case 'n':
        return numberCell(stored, formats[Number(style)] ?? null, countsFrom1904);
      case 's': {
        const text = sharedStrings[Number(stored)];
        if (text === undefined) {
          throw new FileError('damaged');
        }
        return text;
      }
      case 'b':
        return stored === '1' || stored === 'true' ? 'TRUE' : 'FALSE';
      case 'd':
        return { kind: 'date', day: stored.slice(0, 10) };
      default:
        return storedText(stored);
    }
  }

  /** An area's name is often typed once and merged down over its customers. */
  private fillDown(range: string): void {
    const [, letters = '', first, last] = RANGE.exec(range) ?? [];
    const column = columnOf(letters);
    this.rowsByNumber ??= new Map(this.collector.rows.map(row => [row.number, row]));
    const cell = this.rowsByNumber.get(Number(first))?.cells[column];
    if (cell === undefined) {
      return;
    }
    this.collector.spend(Math.max(0, Number(last) - Number(first)));
    for (let number = Number(first) + 1; number <= Number(last); number += 1) {
      const row = this.rowsByNumber.get(number);
      if (row) {
        putMergedCell(row, column, cell);
      }
    }
  }
}

export async function readWorksheet(
  workbook: Workbook,
  path: string,
  most?: number,
): Promise<Row[]> {
  const reader = new WorksheetReader(workbook);
  if (most !== undefined) {
    reader.hasEnough = () => reader.collector.rows.length >= most;
  }
  await workbook.parts.read(path, reader);
  return reader.collector.rows.slice(0, most);
}
