import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineForm } from '../../hooks/forms/useOnlineForm';
import { useGuestCalls } from '../../hooks/useAccount';
import { verifySchema } from '../../lib/domain/routes/accounts';
import type { ScreenProps } from '../navigation/routes';
import { FormScreen } from '../shell/FormScreen';
import { CodeEntry } from './CodeEntry';

export function VerifyScreen({ route }: ScreenProps<'Verify'>): ReactElement {
  const { email, password, delivery } = route.params;
  const { t } = useTranslation();
  const guest = useGuestCalls();
  const form = useOnlineForm({
    initialValues: { code: '' },
    schema: verifySchema,
    // Sent again, so that a stranger's sign-up with this email cannot choose the password.
    toBody: ({ code }) => ({ email, code, password }),
    send: body => guest.signIn('POST /auth/admin/verify', body),
  });
  return (
    <FormScreen
      leavesFreely
      title={t('account.verifyTitle')}
      form={form}
      submitLabel={t('account.verify')}
    >
      <CodeEntry
        email={email}
        delivery={delivery}
        onResend={() => guest.resendCode('POST /auth/admin/signup', { email, password })}
      />
    </FormScreen>
  );
}
