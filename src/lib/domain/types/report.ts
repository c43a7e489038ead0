import type { Period } from '../calendar';
import type { Amount } from '../money';

export interface ReportRow {
  /** Null for the office, which only collects. */
  id: string | null;
  name: string;
  billed: Amount;
  collected: Amount;
  pending: Amount;
}

export interface ReportMonth {
  period: Period;
  billed: Amount;
  collected: Amount;
}

/** Those who are at least so many months behind. Each row also holds the rows after it. */
export interface ReportDues {
  min_months: number;
  customers: number;
  pending: Amount;
}

export interface Report {
  by_agent: ReportRow[];
  by_area: ReportRow[];
  by_months_behind: ReportDues[];
  /** The twelve up to the report's own, oldest first. */
  months: ReportMonth[];
}
