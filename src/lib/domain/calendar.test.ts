import fc from 'fast-check';
import {
  addDays,
  addMonths,
  dayIn,
  isDay,
  isInstant,
  isPeriod,
  isTimeZone,
  lastDayOf,
  spanOfDays,
  startOfDay,
} from './calendar';

test('only real days, months, instants and zones pass', () => {
  expect(
    ['2024-02-29', '2026-02-29', '2026-04-31', '2026-1-05', '2026-01-00', '0001-01-01'].filter(
      isDay,
    ),
  ).toEqual(['2024-02-29']);
  expect(['2026-12', '2026-13', '2026-00', '2026-1', '2026-01-01'].filter(isPeriod)).toEqual([
    '2026-12',
  ]);
  const good = ['2026-01-31T18:45Z', '2026-01-31T18:45:00.123456+05:30'];
  expect(
    [
      ...good,
      '2026-01-31T18:45:00',
      '2026-02-30T00:00:00Z',
      '2026-01-31T24:00:00Z',
      '2026-01-31T10:00+99:00',
    ].filter(isInstant),
  ).toEqual(good);
  expect(['Asia/Kolkata', 'UTC', 'Mars/Base', '+05:30', ''].filter(isTimeZone)).toEqual([
    'Asia/Kolkata',
    'UTC',
  ]);
});

test('months and days roll over', () => {
  expect([lastDayOf('2024-02'), addMonths('2026-11', 3), addDays('2026-01-01', -1)]).toEqual([
    '2024-02-29',
    '2027-02',
    '2025-12-31',
  ]);
});

test("a day is the company's, also where the clocks skip midnight", () => {
  expect(dayIn('Asia/Kolkata', '2026-01-31T18:45:00Z')).toBe('2026-02-01');
  expect(startOfDay('Asia/Kathmandu', '2026-02-01')).toBe('2026-01-31T18:15:00.000Z');
  expect(startOfDay('America/Sao_Paulo', '2018-11-04')).toBe('2018-11-04T03:00:00.000Z');
});

test('every instant lies in the span of its own day', () => {
  const zones = fc.constantFrom(
    'Asia/Kolkata',
    'America/Santiago',
    'America/Havana',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Australia/Lord_Howe',
  );
  const instants = fc.date({
    min: new Date('2015-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(zones, instants, (zone, at) => {
    const { from, until } = spanOfDays(zone, dayIn(zone, at), dayIn(zone, at));
    expect(from <= at.toISOString() && at.toISOString() < until).toBe(true);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('whatever text passes as a day or an instant can be worked with', () => {
  const almost = fc.stringMatching(
    /^[12][09]\d\d-[01]\d-[0-3]\d(T[0-2]\d:[0-6]\d(:[0-6]\d)?(Z|[+-][0-2]\d:[0-6]\d))?$/,
  );
  const property = fc.property(fc.oneof(almost, fc.string({ unit: 'binary' })), text => {
    expect(!isDay(text) || addDays(text, 0) === text).toBe(true);
    expect(!isInstant(text) || /^\d{4}-/.test(new Date(text).toISOString())).toBe(true);
  });
  fc.assert(property, { seed: 5, numRuns: 3000 });
});
