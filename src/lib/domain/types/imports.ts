import type { Day, Instant, Period } from '../calendar';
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
  'advance',
  'dr_cr',
  'registration_date',
  'status',
  'portal_username',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_ORDERS = ['day_first', 'month_first', 'year_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a row with only a few words is: a heading for the rows below, a note, or a customer to fix. */
export const SECTION_KINDS = ['area', 'disconnected', 'connected', 'note', 'customer'] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

/** The heading that each field is read from. */
export type ImportColumns = Record<ImportField, string | null>;

/** The multipart part `options` of `POST /customers/import` and `POST /customers/import/problems`. */
export interface ImportOptions {
  commit?: boolean;
  /** One of the answer's `sheets`. */
  sheet?: string;
  columns?: Partial<ImportColumns>;
  /** The headings of other columns that are not to be kept in the notes. */
  left_out?: string[];
  /** By a section's text, over the guesses. `{}` accepts them all. */
  sections?: Record<string, SectionKind>;
  /** A blank area repeats the one above. */
  fill_areas?: boolean;
  keep_hidden?: boolean;
  keep_struck?: boolean;
  /** Keeps a price that differs from the package's as the customer's own. Otherwise the row is one to fix. */
  own_prices?: boolean;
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
export type ImportQuestion = Exclude<
  keyof ImportOptions,
  'commit' | 'area_agents' | 'left_out' | 'own_prices'
>;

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

/** The first of so many rows. */
export interface RowsExample extends CellExample {
  count: number;
}

/** A column that could hold a field. */
export interface Candidate {
  field: ImportField;
  heading: string;
  /** Null for a status. */
  total: Amount | null;
}

export interface Section {
  row: number;
  text: string;
  kind: SectionKind;
}

export interface PassedOver {
  row: number;
  why: 'total' | 'section' | 'hidden' | 'struck';
  text: string;
}

export const TALLY_PARTS = ['ready', 'here', 'to_fix', 'passed_over'] as const;
export type TallyPart = (typeof TALLY_PARTS)[number];

/** Dues are net of advances. A total's own amount, and one that cannot be read, count as nothing. */
export interface RowSum {
  rows: number;
  dues: Amount;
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
  notes: string;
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
  /** The fields that keep the question `columns` open: a missing name or box number, or one with `candidates`. */
  open_columns: ImportField[];
  /** They stay after the choice is made. */
  candidates: Candidate[];
  /** Every column with values that no field is read from. */
  other_columns: { heading: string; in_notes: boolean }[];
  sections: Section[];
  /** The file holds rows to fix, and is read with the answers of their import. */
  remembered: boolean;
  questions: ImportQuestion[];
  /** A cell that could mean two things. It stays after its question is answered. */
  examples: Record<'date_order' | 'decimal_mark', CellExample | null> &
    Record<'fill_areas' | 'keep_hidden' | 'keep_struck' | 'own_prices', RowsExample | null>;
  first_period: Period;
  /** The file is the sum of the other parts. */
  tally: Record<'file' | TallyPart, RowSum>;
  /** What the sheet's own total rows give for the balance. */
  sheet_total: Amount | null;
  /** Cut off at `MAX_LISTED_PROBLEMS`. */
  passed_over: PassedOver[];
  /** Ready rows whose notes are too long to keep whole. */
  notes_cut: number;
  ready: number;
  /** Rows whose box the company already has, under that name. */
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
  /** The ready rows with the largest dues or advances. */
  largest: ImportSample[];
  imported: number;
  /** Null unless customers were saved. */
  import_id: string | null;
}

export interface PastImport {
  id: string;
  file_name: string;
  imported: number;
  /** Net of advances. */
  dues: Amount;
  created_by_name: string;
  created_at: Instant;
  undone_at: Instant | null;
}

/** What an undo would do now. */
export interface ImportDetail extends PastImport {
  removable: number;
  /** Customers with a payment or a live bill. */
  kept: number;
  /** Cut off at `MAX_LISTED_PROBLEMS`. */
  kept_customers: { id: string; name: string; box_number: string }[];
}

export interface UndoResult {
  removed: number;
  kept: number;
}
