import { fetchExport, fetchTemplate } from '../api/spreadsheets';
import { saveFile } from '../lib/device/files';
import type { Day } from '../lib/domain/calendar';
import { useOnlineCall } from './useOnlineCall';

export function useWorkbooks(): {
  busy: boolean;
  saveTemplate(): void;
  saveExport(from: Day, to: Day): void;
} {
  const { busy, call } = useOnlineCall();
  return {
    busy,
    saveTemplate: () =>
      call(fetchTemplate, workbook => saveFile('customers-template.xlsx', workbook)),
    saveExport: (from, to) =>
      call(
        client => fetchExport(client, { from, to }),
        workbook => saveFile(`books-${from}-to-${to}.xlsx`, workbook),
      ),
  };
}
