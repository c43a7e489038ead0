import readWorkbook from 'read-excel-file/node';
import type { Client } from '../../support/client';
import { csv } from './files';

export function formOf(file: string | Buffer, options: object = {}) {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', new Blob([file]), 'register.xls');
  return form;
}

export function importFile(admin: Client, file: string | Buffer, options?: object) {
  return admin.post('/customers/import', formOf(file, options));
}

/** The rows to fix, changed by `fix` and saved as CSV. */
export async function fixedUp(admin: Client, form: FormData, fix: (row: any[]) => void) {
  const { sheets } = await download(admin, '/customers/import/problems', form);
  const [headings, ...rows] = sheets['To fix'].map(row => row.map(cell => cell ?? ''));
  rows.forEach(fix);
  return csv(headings, ...rows);
}

/** A downloaded workbook, with its sheets as an unrelated library reads them. */
export async function download(client: Client, path: string, body?: FormData) {
  const response = await fetch(client.url + path, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${client.token}` },
    body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  if (!response.ok) {
    throw new Error(`${path} answered ${response.status} ${bytes}`);
  }
  const sheets: Record<string, any[][]> = Object.fromEntries(
    (await readWorkbook(bytes)).map(({ sheet, data }) => [sheet, data]),
  );
  const records = (name: string) => {
    const [headings, ...rows] = sheets[name];
    return rows.map(row =>
      Object.fromEntries(headings.map((heading, column) => [heading, row[column]])),
    );
  };
  return { bytes, headers: response.headers, sheets, records };
}
