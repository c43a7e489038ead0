import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Block, Heading } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Importer, ImportJob } from '../../hooks/useImport';
import { toMoney } from '../../lib/domain/money';
import type { ImportAnswer } from '../../lib/domain/types/imports';
import { joinFacts, useFormat } from '../../lib/format';

const PROBLEMS_AT_A_TIME = 50;

function Problems({ answer, onSave }: { answer: ImportAnswer; onSave(): void }): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PROBLEMS_AT_A_TIME);
  const shown = answer.problems.slice(0, limit);
  return (
    <>
      <Heading>{t('import.toFix', { count: answer.problem_count })}</Heading>
      <Block>
        <Text variant="detail">{t('import.fixHint')}</Text>
        <Button icon="content-save-outline" label={t('import.saveProblems')} onPress={onSave} />
      </Block>
      {shown.map(({ row, field, cause, values, message }) => (
        <Row
          key={`${row} ${field}`}
          title={joinFacts(t('import.row', { row }), t(`import.field.${field}`))}
          details={[t(`rowCauses.${cause}`, { replace: values, defaultValue: message })]}
        />
      ))}
      {shown.length < answer.problem_count && (
        <Block>
          {shown.length < answer.problems.length ? (
            <Button
              kind="link"
              label={t('import.moreProblems')}
              onPress={() => setLimit(limit + PROBLEMS_AT_A_TIME)}
            />
          ) : (
            <Text variant="detail">{t('import.restInFile')}</Text>
          )}
        </Block>
      )}
    </>
  );
}

/** What an import will do or, once it is done, what it left to fix. */
export function ImportPreview({
  job: { answer, step },
  importer,
}: {
  job: ImportJob;
  importer: Importer;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const problems = answer.problem_count > 0 && (
    <Problems answer={answer} onSave={importer.saveProblemRows} />
  );
  if (step === 'done') {
    return (
      <>
        <Block>
          <Notice tone="good" text={t('import.imported', { count: answer.imported })} />
          <Fact
            label={t('import.alreadyHere')}
            value={answer.skipped > 0 ? format.count(answer.skipped) : null}
          />
        </Block>
        {problems}
      </>
    );
  }
  return (
    <>
      <Block>
        <Text variant="name">
          {t('import.summary', {
            ready: format.count(answer.ready),
            toFix: format.count(answer.problem_count),
            skipped: format.count(answer.skipped),
            dues: format.money(answer.due_total),
          })}
        </Text>
        <Fact
          label={t('import.advances')}
          value={toMoney(answer.advance_total) === 0 ? null : format.money(answer.advance_total)}
        />
        <Fact
          label={t('import.newAreas')}
          value={answer.new_areas.length > 0 ? format.count(answer.new_areas.length) : null}
        />
        <Fact
          label={t('import.newPackages')}
          value={answer.new_packages.length > 0 ? format.count(answer.new_packages.length) : null}
        />
      </Block>
      {answer.sample.length > 0 && <Heading>{t('import.sample')}</Heading>}
      {answer.sample.slice(0, 3).map(row => (
        <Row
          key={row.row}
          title={row.name}
          figure={row.balance === null ? undefined : format.balance(row.balance)}
          details={[
            joinFacts(row.box_number, row.phone, row.area),
            joinFacts(
              row.package,
              row.monthly_price && format.money(row.monthly_price),
              row.registration_date && format.day(row.registration_date),
            ),
          ]}
          states={[row.status === 'disconnected' && row.status]}
        />
      ))}
      {problems}
    </>
  );
}
