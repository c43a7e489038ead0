import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/inputs/fields';
import { useOnlineForm } from '../../hooks/forms/useOnlineForm';
import { useGuestCalls } from '../../hooks/useAccount';
import { resetSchema } from '../../lib/domain/routes/accounts';
import type { ScreenProps } from '../navigation/routes';
import { FormScreen } from '../shell/FormScreen';
import { CodeEntry } from './CodeEntry';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email, delivery } = route.params;
  const { t } = useTranslation();
  const guest = useGuestCalls();
  const form = useOnlineForm({
    initialValues: { code: '', password: '' },
    schema: resetSchema,
    toBody: values => ({ ...values, email }),
    send: body => guest.signIn('POST /auth/admin/reset', body),
  });
  return (
    <FormScreen
      leavesFreely
      title={t('account.resetTitle')}
      form={form}
      submitLabel={t('account.savePassword')}
    >
      <CodeEntry
        email={email}
        delivery={delivery}
        onResend={() => guest.resendCode('POST /auth/admin/forgot', { email })}
      />
      <TextField
        submits
        name="password"
        kind="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
      />
    </FormScreen>
  );
}
