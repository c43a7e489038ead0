import { isUtf8 } from 'node:buffer';
import { readDelimited } from './delimited';
import { FileError } from './fileError';
import type { HeadingTests, Sheet } from './sheet';

const ZIP = '504b';
const BINARY_OFFICE = 'd0cf11e0';
const UTF_16 = ['fffe', 'feff'];
const OTHER_DOCUMENT = /^\s*(%PDF|\{\\rtf|\{\s*"|\[\s*[{[])/;
const MARKUP = /^\s*<[a-z!?]/i;
const XML_SPREADSHEET = /<(\w+:)?Workbook[\s>]/;

function isZip(start: string): boolean {
  return start.startsWith(`${ZIP}0304`) || start.startsWith(`${ZIP}0506`);
}

/** The content decides, since providers' portals name text and web pages ".xls". Parsers load only when needed. */
export async function readSheets(file: Buffer, headings: HeadingTests): Promise<Sheet[]> {
  const start = file.toString('hex', 0, 4);
  if (isZip(start)) {
    return (await import('./workbook')).readWorkbook(file);
  }
  if (start === BINARY_OFFICE) {
    throw new FileError('oldWorkbook');
  }
  if (UTF_16.includes(start.slice(0, 4))) {
    throw new FileError('notUtf8');
  }
  const top = new TextDecoder().decode(file.subarray(0, 4096));
  if (OTHER_DOCUMENT.test(top) || top.slice(0, 64).includes('\0')) {
    throw new FileError('notRegister');
  }
  if (!isUtf8(file)) {
    throw new FileError(top.includes('\0') ? 'notRegister' : 'notUtf8');
  }
  const text = new TextDecoder().decode(file);
  if (!MARKUP.test(top)) {
    return [readDelimited(text, headings)];
  }
  if (XML_SPREADSHEET.test(top)) {
    throw new FileError('otherWorkbook');
  }
  return [(await import('./htmlTable')).readHtmlTable(text, headings)];
}
