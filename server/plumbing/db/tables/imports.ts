import type { CompanyRecord } from './common';

export interface ImportTables {
  imports: CompanyRecord;
}
