import { useTranslation } from 'react-i18next';
import { changePassword, requestCode, type SignInRoute } from '../api/accounts';
import { registerCompany } from '../api/company';
import { failureOf, refusalOf } from '../api/failure';
import type { CompanyInput } from '../lib/domain/schemas';
import type { CodeDelivery } from '../lib/domain/types/accounts';
import { ask } from '../lib/questions';
import { showToast } from '../lib/toast';
import { useDevice } from './DeviceProvider';
import { toastFailure } from './useOnlineCall';
import { useOutboxCounts } from './useOutbox';
import { useWorkspace } from './WorkspaceProvider';

export type Delivery = CodeDelivery['delivery'];
type CodeRoute = 'signup' | 'forgot';

export interface GuestCalls {
  signIn(route: SignInRoute, credentials: object): Promise<void>;
  requestCode(route: CodeRoute, body: object): Promise<Delivery>;
  resendCode(route: CodeRoute, body: object): void;
  /** The error code of a refused call, for a form that answers it with another step. */
  codeOf(thrown: unknown): string | undefined;
}

export function useGuestCalls(): GuestCalls {
  const { t } = useTranslation();
  const device = useDevice();
  const calls: GuestCalls = {
    signIn: (route, credentials) => device.signIn(route, credentials),
    requestCode: async (route, body) => (await requestCode(device.guest, route, body)).delivery,
    resendCode: (route, body) =>
      calls.requestCode(route, body).then(
        () => showToast({ message: t('account.codeResent') }),
        thrown => toastFailure(failureOf(thrown), () => calls.resendCode(route, body)),
      ),
    codeOf: thrown => refusalOf(thrown)?.code,
  };
  return calls;
}

export function useAccountCalls(): {
  changePassword(body: object): Promise<void>;
  registerCompany(input: CompanyInput): Promise<void>;
} {
  const device = useDevice();
  const { client } = useWorkspace();
  return {
    changePassword: body => changePassword(client, body),
    registerCompany: async input => {
      const company = await registerCompany(client, input);
      await device.updateSession({ company_id: company.id, company_code: company.code });
    },
  };
}

/** Warns first if this device holds entries that the server does not. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const device = useDevice();
  const { unsent } = useOutboxCounts();
  return async () => {
    const question = {
      title: t('account.unsentTitle', { count: unsent }),
      message: t('account.unsentMessage'),
      confirmLabel: t('account.signOut'),
    };
    if (unsent === 0 || (await ask(question))) {
      await device.signOut();
    }
  };
}
