import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../components/inputs/Select';
import { Text } from '../../components/Text';
import type { Importer, ImportJob } from '../../hooks/useImport';
import { IMPORT_FIELDS, type ImportField } from '../../lib/domain/types/imports';
import { joinFacts } from '../../lib/format';

const NEEDED: ImportField[] = ['name', 'box_number'];

export function ImportColumns({
  job: { answer, options },
  importer,
}: {
  job: ImportJob;
  importer: Importer;
}): ReactElement {
  const { t } = useTranslation();
  const columns = { ...answer.columns, ...options.columns };
  const headings = answer.headings.map((heading, at) => ({
    value: heading,
    label: heading,
    detail: joinFacts(...(answer.heading_samples[at] ?? [])),
  }));

  const isOpen = (field: ImportField): boolean =>
    answer.open_columns.includes(field) && options.columns?.[field] === undefined;
  const errorOf = (field: ImportField): string | undefined => {
    if (NEEDED.includes(field) && !columns[field]) {
      return t('import.columnNeeded');
    }
    return isOpen(field) ? t('import.columnOpen') : undefined;
  };
  const choose = (field: ImportField, heading: string | null): void => {
    // One column fills one field, so the field that had it lets go.
    const former = IMPORT_FIELDS.find(other => heading !== null && columns[other] === heading);
    importer.choose({
      columns: { ...options.columns, ...(former && { [former]: null }), [field]: heading },
    });
  };
  return (
    <>
      <Text>{t('import.columnsIntro')}</Text>
      {answer.sheets.length > 1 && (
        <Select
          label={t('import.sheet')}
          hint={answer.questions.includes('sheet') ? t('import.sheetHint') : undefined}
          options={answer.sheets.map(name => ({ value: name, label: name }))}
          value={answer.questions.includes('sheet') ? undefined : (answer.sheet ?? undefined)}
          onChange={sheet => importer.reread({ sheet })}
        />
      )}
      {IMPORT_FIELDS.map(field => (
        <Select<string | null>
          key={field}
          label={t(`import.field.${field}`)}
          options={[{ value: null, label: t('import.noColumn') }, ...headings]}
          value={isOpen(field) ? undefined : columns[field]}
          hint={headings.find(({ value }) => value === columns[field])?.detail}
          error={errorOf(field)}
          onChange={heading => choose(field, heading)}
        />
      ))}
    </>
  );
}
