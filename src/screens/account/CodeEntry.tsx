import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/inputs/fields';
import { Notice } from '../../components/Notice';
import type { Delivery } from '../../hooks/useAccount';

export function CodeEntry({
  email,
  delivery,
  onResend,
}: {
  email: string;
  delivery: Delivery;
  onResend(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        icon={delivery === 'email' ? 'email-outline' : 'console'}
        text={t(`account.codeBy.${delivery}`, { email })}
      />
      <CodeField name="code" label={t('account.code')} hint={t('account.codeHint')} />
      <Button kind="link" label={t('account.resend')} onPress={onResend} />
    </>
  );
}
