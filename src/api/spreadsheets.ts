import type { PickedFile } from '../lib/device/files';
import type { Day } from '../lib/domain/calendar';
import type { ImportAnswer, ImportOptions } from '../lib/domain/types/imports';
import { having, LONG_TIMEOUT_MS, type Call, type Client } from './client';

const WORKBOOK: Omit<Call, 'url'> = {
  responseType: 'blob',
  timeout: LONG_TIMEOUT_MS,
  accepts: ({ headers }) => String(headers['content-type']).includes('spreadsheetml'),
};

function upload(
  file: PickedFile,
  options: ImportOptions,
): Pick<Call, 'method' | 'data' | 'headers'> {
  const data = new FormData();
  data.append('options', JSON.stringify(options));
  data.append('file', file.part as Blob);
  return { method: 'POST', data, headers: { 'Content-Type': 'multipart/form-data' } };
}

export function importCustomers(
  client: Client,
  file: PickedFile,
  options: ImportOptions,
  onSent: (share: number) => void,
): Promise<ImportAnswer> {
  return client({
    ...upload(file, options),
    url: '/customers/import',
    timeout: LONG_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onSent(progress ?? 0),
    accepts: having('questions'),
  });
}

export function fetchProblemRows(
  client: Client,
  file: PickedFile,
  options: ImportOptions,
): Promise<Blob> {
  return client({ ...WORKBOOK, ...upload(file, options), url: '/customers/import/problems' });
}

export function fetchTemplate(client: Client): Promise<Blob> {
  return client({ ...WORKBOOK, url: '/customers/import/template' });
}

export function fetchExport(client: Client, params: { from: Day; to: Day }): Promise<Blob> {
  return client({ ...WORKBOOK, url: '/export', params });
}
