import Papa from 'papaparse';
import { headingScore } from '../register/headings';
import { FileRefusal } from './refusal';
import { cleanText, loadedSheet, RowCollector, TOP_ROWS, type Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const TOP_CHARACTERS = 64 * 1024;
const MAX_LINE = 1024 * 1024;
// Exporters write ="00123" to keep the zeros, and people type a space before an opening quote.
const LEFTOVER_QUOTES = /^(?:=| +)"([^"]*)" *$/;

/**
 * Papa's own guess counts fields per line, which title rows and decimal commas both mislead.
 * The separator that yields known headings is right; failing that, the one that splits the most lines.
 */
function separatorOf(text: string): string {
  const top = text.slice(0, TOP_CHARACTERS);
  const merit = (delimiter: string): number => {
    const lines = Papa.parse<string[]>(top, {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    }).data.slice(0, TOP_ROWS);
    const known = Math.max(0, ...lines.map(headingScore));
    return (known > 1 ? known : 0) * (TOP_ROWS + 1) + lines.filter(line => line.length > 1).length;
  };
  const merits = SEPARATORS.map(merit);
  return SEPARATORS[merits.indexOf(Math.max(...merits))] ?? ',';
}

/** The parser holds a line's cells all at once, before any limit on columns could stop it. */
function checkLineLengths(text: string): void {
  for (let start = 0; start + MAX_LINE < text.length;) {
    const lastBreak = text.lastIndexOf('\n', start + MAX_LINE);
    if (lastBreak < start) {
      throw new FileRefusal('tooMuchInside');
    }
    start = lastBreak + 1;
  }
}

export function readDelimited(content: string): Sheet {
  const lines = content.replace(/\r+\n?/g, breaks =>
    breaks.endsWith('\n') ? '\n' : '\n'.repeat(breaks.length),
  );
  // Excel hides its "sep=" line, so that line has no row number.
  const declared = SEPARATOR_LINE.exec(lines);
  const text = lines.slice(declared?.[0].length ?? 0);
  checkLineLengths(text);
  const separator = declared?.[1] ?? separatorOf(text);
  const collector = new RowCollector();
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors }) => {
      number += 1;
      if (errors.some(error => error.type === 'Quotes')) {
        throw new FileRefusal('openQuote', { row: String(number) });
      }
      collector.add({
        number,
        cells: data.map(cell => cleanText(cell.replace(LEFTOVER_QUOTES, '$1'))),
      });
    },
  });
  return loadedSheet(collector.rows, separator);
}
