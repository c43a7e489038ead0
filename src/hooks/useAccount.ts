import { useTranslation } from 'react-i18next';
import type { Input } from '../api/client';
import type { Credentials, Device } from '../api/device';
import { failureOf, refusalOf } from '../api/failure';
import type { CompanyInput } from '../lib/domain/routes/company';
import type { CodeDelivery } from '../lib/domain/types/accounts';
import { ask } from '../lib/questions';
import { showToast } from '../lib/toast';
import { useDevice } from './DeviceProvider';
import { toastFailure } from './useOnlineCall';
import { useOutboxCounts } from './useOutbox';
import { useWorkspace } from './WorkspaceProvider';

export type Delivery = CodeDelivery['delivery'];
type CodeRoute = `POST /auth/admin/${'signup' | 'forgot'}`;

export interface GuestCalls {
  signIn: Device['signIn'];
  requestCode<Name extends CodeRoute>(route: Name, body: Credentials<Name>): Promise<Delivery>;
  resendCode<Name extends CodeRoute>(route: Name, body: Credentials<Name>): void;
  /** The error code of a refused call, for a form that answers it with another step. */
  codeOf(thrown: unknown): string | undefined;
}

export function useGuestCalls(): GuestCalls {
  const { t } = useTranslation();
  const device = useDevice();
  const calls: GuestCalls = {
    signIn: (route, credentials) => device.signIn(route, credentials),
    requestCode: async (route, body) =>
      (await device.guest<CodeRoute>(route, { body } as Input<CodeRoute>)).delivery,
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
  changePassword(body: Credentials<'POST /auth/password'>): Promise<void>;
  registerCompany(input: CompanyInput): Promise<void>;
} {
  const device = useDevice();
  const { client } = useWorkspace();
  return {
    changePassword: body => client('POST /auth/password', { body }),
    registerCompany: async body => {
      const company = await client('POST /company', { body }).catch(thrown =>
        // An earlier try was saved, and its answer lost.
        refusalOf(thrown)?.code === 'CONFLICT'
          ? client('GET /company', {})
          : Promise.reject(thrown),
      );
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
