import type { Day, Period } from '../calendar';
import type { CauseValues, FileCause, RowCause } from '../importProblems';
import type { Amount } from '../money';
import type { DecimalMark } from '../typedMoney';
import type { CustomerStatus } from './customers';
import type { ErrorBody } from './http';

export const IMPORT_FIELDS = [
  'name',
  'phone',
  'address',
  'id_number',
  'box_number',
  'area',
  'package',
  'monthly_price',
  'old_balance',
  'registration_date',
  'status',
  'portal_username',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The heading that each field is read from. */
export type ImportColumns = Record<ImportField, string | null>;

/** The multipart part `options` of `POST /customers/import` and `POST /customers/import/problems`. */
export interface ImportOptions {
  commit?: boolean;
  /** One of the answer's `sheets`. */
  sheet?: string;
  columns?: Partial<ImportColumns>;
  /** The agent of areas that the file creates. */
  agent_id?: string;
  /** Overrides `agent_id`, by area name. */
  area_agents?: Record<string, string>;
  default_area?: string;
  default_package?: string;
  /** By package name, for new packages that the file gives no price. */
  package_prices?: Record<string, Amount>;
  date_order?: DateOrder;
  decimal_mark?: DecimalMark;
  /** The first month to bill. */
  first_period?: Period;
}

/** `agent_id` stays open until it, or `area_agents`, gives every new area an agent. */
export type ImportQuestion = Exclude<keyof ImportOptions, 'commit' | 'area_agents'>;

export interface ImportProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  field: ImportField;
  message: string;
  cause: RowCause;
  values: CauseValues;
}

/** The body of an import's `UNREADABLE_FILE` or `TOO_LARGE`. */
export interface ImportRefusal extends ErrorBody {
  cause: FileCause;
  values: CauseValues;
}

export interface CellExample {
  row: number;
  value: string;
}

export interface NewPackage {
  name: string;
  /** Null until the file or `package_prices` gives one. */
  monthly_price: Amount | null;
}

export interface ImportSample {
  row: number;
  name: string;
  phone: string;
  address: string;
  id_number: string | null;
  box_number: string;
  /** Null while the question that settles it is open. So are the next four. */
  area: string | null;
  package: string | null;
  monthly_price: Amount | null;
  /** Negative for an advance. */
  balance: Amount | null;
  registration_date: Day | null;
  status: CustomerStatus;
  portal_username: string;
}

/** Counts and totals are provisional while a question is open, and zero while `columns` is. */
export interface ImportAnswer {
  /** A workbook's sheets that hold anything, and the one that was read. Empty and null for other files. */
  sheets: string[];
  sheet: string | null;
  /** Unique and never blank. */
  headings: string[];
  /** Up to three values of each column, in the order of `headings`. */
  heading_samples: string[][];
  columns: ImportColumns;
  /** The fields that keep the question `columns` open: a missing name or box number, or a balance that several columns could be. */
  open_columns: ImportField[];
  questions: ImportQuestion[];
  /** A cell that could mean two things. It stays after its question is answered. */
  examples: { date_order: CellExample | null; decimal_mark: CellExample | null };
  ready: number;
  /** Rows whose box the company already has. */
  skipped: number;
  /** One for each row to fix, cut off at `MAX_LISTED_PROBLEMS`. */
  problems: ImportProblem[];
  problem_count: number;
  due_total: Amount;
  advance_total: Amount;
  new_areas: string[];
  new_packages: NewPackage[];
  /** The first few ready rows, as they were understood. */
  sample: ImportSample[];
  imported: number;
}
