// What an import would do to a company. Pure, so that the preview and the commit cannot disagree.
import { toAmount, toMoney, type Money } from '../../../src/lib/domain/money';
import { uniqueKey } from '../../../src/lib/domain/search';
import type { ImportOptions } from '../../../src/lib/domain/types/imports';
import type { Row } from './files/sheet';
import { problemWith } from './register/cellProblem';
import type { Reading, ReadRow } from './register/readRegister';
import type { Entry, RowProblem } from './register/rowReader';

/** What the company has already, by `uniqueKey`. */
export interface Holdings {
  boxes: ReadonlySet<string>;
  areas: ReadonlyMap<string, { name: string }>;
  packages: ReadonlyMap<string, { name: string; price: Money }>;
}

export interface PlannedArea {
  key: string;
  name: string;
  isNew: boolean;
}

export interface PlannedPackage extends PlannedArea {
  /** Null while nothing gives a new package its price. */
  price: Money | null;
}

/** `area` and `package` are null while an open question decides them. */
export interface ReadyRow {
  number: number;
  entry: Entry;
  boxKey: string;
  area: PlannedArea | null;
  package: PlannedPackage | null;
}

export interface RowToFix extends RowProblem {
  row: Row;
}

export interface Plan {
  ready: ReadyRow[];
  toFix: RowToFix[];
  skipped: number;
  /** Those that a ready row uses. */
  areas: PlannedArea[];
  packages: PlannedPackage[];
}

/** A name-keyed option, to be looked up as names are compared. */
export function byUniqueKey<T>(byName: Record<string, T> = {}): Map<string, T> {
  return new Map(Object.entries(byName).map(([name, value]) => [uniqueKey(name), value]));
}

function commonest(counts: Map<Money, number> | undefined): Money | undefined {
  return [...(counts ?? [])].sort(([, left], [, right]) => right - left)[0]?.[0];
}

class Planner {
  private readonly areas = new Map<string, PlannedArea>();
  private readonly packages = new Map<string, PlannedPackage>();
  private readonly rowOfBox = new Map<string, number>();
  private readonly priceCounts = new Map<string, Map<Money, number>>();
  private readonly givenPrices: Map<string, string>;

  constructor(
    private readonly holdings: Holdings,
    private readonly options: ImportOptions,
    private readonly hasPackageColumn: boolean,
  ) {
    this.givenPrices = byUniqueKey(options.package_prices);
  }

  plan(rows: readonly ReadRow[]): Plan {
    const fresh = rows.filter(({ boxKey }) => boxKey === null || !this.holdings.boxes.has(boxKey));
    this.countPrices(fresh);
    const ready: ReadyRow[] = [];
    const toFix: RowToFix[] = [];
    for (const { row, result } of fresh) {
      const placed = 'problem' in result ? result : this.place(row.number, result);
      if ('problem' in placed) {
        toFix.push({ ...placed, row });
      } else {
        ready.push(placed);
      }
    }
    return {
      ready,
      toFix,
      skipped: rows.length - fresh.length,
      areas: [...this.areas.values()],
      packages: [...new Set(ready.flatMap(row => row.package ?? []))],
    };
  }

  /** A new package costs what most of its rows say, so that one odd first row does not fail all the others. */
  private countPrices(rows: readonly ReadRow[]): void {
    const counted = new Set<string | null>();
    for (const { boxKey, result } of rows) {
      if (
        !('problem' in result) &&
        typeof result.monthly_price === 'number' &&
        !counted.has(boxKey)
      ) {
        counted.add(boxKey);
        const key = uniqueKey(this.packageName(result));
        const counts = this.priceCounts.get(key) ?? new Map<Money, number>();
        this.priceCounts.set(
          key,
          counts.set(result.monthly_price, (counts.get(result.monthly_price) ?? 0) + 1),
        );
      }
    }
  }

  private place(number: number, entry: Entry): ReadyRow | RowProblem {
    const boxKey = uniqueKey(entry.box_number);
    const earlier = this.rowOfBox.get(boxKey);
    if (earlier !== undefined) {
      return {
        field: 'box_number',
        problem: problemWith('repeatedBox', entry.box_number, { row: String(earlier) }),
      };
    }
    const planned = this.packageOf(entry);
    const price = entry.monthly_price;
    if (planned && planned.price !== null && typeof price === 'number' && price !== planned.price) {
      const values = { price: toAmount(planned.price), package: planned.name };
      return {
        field: 'monthly_price',
        problem: problemWith('otherPrice', toAmount(price), values),
      };
    }
    this.rowOfBox.set(boxKey, number);
    return { number, entry, boxKey, area: this.areaOf(entry), package: planned };
  }

  private packageName({ package: name, monthly_price: price }: Entry): string {
    if (!this.hasPackageColumn && price !== undefined) {
      return price === null ? '' : `Plan ${toAmount(price)}`;
    }
    return name || (this.options.default_package?.trim() ?? '');
  }

  private packageOf(entry: Entry): PlannedPackage | null {
    const name = this.packageName(entry);
    const key = uniqueKey(name);
    if (name !== '' && !this.packages.has(key)) {
      const held = this.holdings.packages.get(key);
      const given = this.givenPrices.get(key);
      const price =
        held?.price ??
        commonest(this.priceCounts.get(key)) ??
        (given === undefined ? null : toMoney(given));
      this.packages.set(key, { key, name: held?.name ?? name, isNew: !held, price });
    }
    return this.packages.get(key) ?? null;
  }

  private areaOf(entry: Entry): PlannedArea | null {
    const name = entry.area || (this.options.default_area?.trim() ?? '');
    const key = uniqueKey(name);
    if (name !== '' && !this.areas.has(key)) {
      const held = this.holdings.areas.get(key);
      this.areas.set(key, { key, name: held?.name ?? name, isNew: !held });
    }
    return this.areas.get(key) ?? null;
  }
}

export function planImport(reading: Reading, holdings: Holdings, options: ImportOptions): Plan {
  return new Planner(holdings, options, reading.columns.package !== undefined).plan(reading.rows);
}
