import { dayIn, isDay, isInstant, type Day } from '../../../../src/lib/domain/calendar';
import { fold } from '../../../../src/lib/domain/search';
import type { DateOrder } from '../../../../src/lib/domain/types/imports';
import { dayOfSerial } from '../../workbooks/serialDay';
import { cellText, type Cell } from '../files/sheet';
import { problemWith, type CellProblem } from './cellProblem';
import type { Evidence } from './convention';
import { wordList } from './words';

const MONTH_NAMES = [
  'january, jan, enero, ene, जनवरी, जन',
  'february, feb, febrero, फरवरी, फ़रवरी, फ़र',
  'march, mar, marzo, मार्च',
  'april, apr, abril, abr, अप्रैल',
  'may, mayo, मई',
  'june, jun, junio, जून',
  'july, jul, julio, जुलाई, जुल',
  'august, aug, agosto, ago, अगस्त, अग',
  'september, sep, sept, septiembre, setiembre, set, सितंबर, सितम्बर, सित',
  'october, oct, octubre, अक्टूबर, अक्तूबर, अक्टू',
  'november, nov, noviembre, नवंबर, नवम्बर, नव',
  'december, dec, diciembre, dic, दिसंबर, दिसम्बर, दिस',
];
const MONTHS = new Map(
  MONTH_NAMES.flatMap((names, index) => wordList(names).map(name => [name, index + 1] as const)),
);
const IGNORED = new Set(
  wordList(`st, nd, rd, th, of, de, del, o, monday, mon, tuesday, tue, tues, wednesday, wed, thursday, thu, thurs,
    friday, fri, saturday, sat, sunday, sun, lunes, martes, miercoles, jueves, viernes, sabado, domingo,
    सोमवार, मंगलवार, बुधवार, गुरुवार, शुक्रवार, शनिवार, रविवार`),
);
const TIME =
  /(?:t|,? (?:at )?)\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]\.? ?m\.?)? ?(?:z|utc|gmt|ist)? ?(?:[+-]\d\d:?\d\d)?$/;
const MAX_DATE_TEXT = 60;
// Outside these years a cell is a slip, a time of day or some other number.
const FIRST_DAY = '1950-01-01';
const YEARS_AHEAD = 20;

/** What a cell means in each order. The two are equal when the order does not matter. */
type Readings = Record<DateOrder, Day | null>;

function either(day: Day | null): Readings {
  return { day_first: day, month_first: day };
}

export class DateReader {
  private readonly lastYear: number;
  /** A customer is not billed before their date, so a slip in the year must not pass. */
  private readonly lastDay: Day;
  // A register has few different dates, and many rows.
  private readonly cache = new Map<string, Readings>();

  constructor(
    today: Day,
    private readonly timeZone: string,
  ) {
    this.lastYear = Number(today.slice(0, 4)) + YEARS_AHEAD;
    this.lastDay = `${Number(today.slice(0, 4)) + 1}${today.slice(4)}`;
  }

  weigh(cell: Cell | undefined, row: number, evidence: Evidence<DateOrder>): void {
    if (typeof cell !== 'string') {
      return;
    }
    const { day_first, month_first } = this.readings(cell);
    if (day_first === month_first) {
      return;
    }
    if (day_first && month_first) {
      evidence.couldBeEither(row, cell);
    } else {
      evidence.proves(day_first ? 'day_first' : 'month_first', row, cell);
    }
  }

  /** Null if it depends on an open question. */
  read(cell: Cell, order: DateOrder | null): Day | null | CellProblem {
    const text = cellText(cell);
    const readings = this.readings(text);
    if (!readings.day_first && !readings.month_first) {
      return problemWith('date', text);
    }
    if (order === null && readings.day_first !== readings.month_first) {
      return null;
    }
    const day = readings[order ?? 'day_first'];
    if (day === null) {
      return problemWith('dateOrder', text);
    }
    return day > this.lastDay ? problemWith('dateAhead', text, { day }) : day;
  }

  private readings(text: string): Readings {
    const readings = this.cache.get(text) ?? this.parse(text);
    this.cache.set(text, readings);
    return readings;
  }

  private parse(text: string): Readings {
    if (text.length > MAX_DATE_TEXT) {
      return either(null);
    }
    // Programs write a plain date as midnight in UTC. Any other time in UTC is a real moment.
    if (/(?<!T00:00(:00(\.0+)?)?)Z$/.test(text) && isInstant(text)) {
      return either(this.believable(dayIn(this.timeZone, text)));
    }
    const date = fold(text).replace(TIME, '');
    if (/^\d{5}(\.\d+)?$/.test(date)) {
      return either(this.believable(dayOfSerial(Number(date))));
    }
    const spaced = date
      .replace(/^(\d{4})(0\d|1[0-2])(\d\d)$/, '$1 $2 $3')
      .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1 $2 $3');
    const parts = (spaced.match(/\d+|[\p{L}\p{M}]+/gu) ?? []).filter(part => !IGNORED.has(part));
    const [first = '', second = '', third = ''] = parts;
    if (parts.length !== 3) {
      return either(null);
    }
    if (/^\d{4}$/.test(first)) {
      return either(this.dayOf(first, second, third));
    }
    if (MONTHS.has(first) || MONTHS.has(second)) {
      return either(this.dayOf(third, first, second, MONTHS.has(second)));
    }
    return {
      day_first: this.dayOf(third, first, second, true),
      month_first: this.dayOf(third, first, second),
    };
  }

  private dayOf(year: string, left: string, right: string, isDayFirst = false): Day | null {
    const [month, day] = isDayFirst ? [right, left] : [left, right];
    const century = 2000 + Number(year) <= this.lastYear ? '20' : '19';
    const fullYear = year.length === 2 ? century + year : year;
    return this.believable(
      `${fullYear}-${String(MONTHS.get(month) ?? month).padStart(2, '0')}-${day.padStart(2, '0')}`,
    );
  }

  private believable(day: Day | null): Day | null {
    return day !== null &&
      isDay(day) &&
      day >= FIRST_DAY &&
      Number(day.slice(0, 4)) <= this.lastYear
      ? day
      : null;
  }
}
