import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Message, Unloaded } from '../../components/Message';
import { useDevice, useDeviceState } from '../../hooks/DeviceProvider';
import { useSignOut } from '../../hooks/useAccount';
import { CompanyProvider, useCompanyRead } from '../../hooks/useCompany';
import { useSession, WorkspaceProvider } from '../../hooks/WorkspaceProvider';
import { countryOf } from '../../lib/country';
import type { Company } from '../../lib/domain/types/company';
import { AccountDisabledScreen } from '../account/AccountDisabledScreen';
import { RegisterCompanyScreen } from '../company/RegisterCompanyScreen';
import { Stage } from '../shell/Stage';
import Agent from './Agent';
import { guestScreens } from './guestScreens';
import { Navigator } from './Navigator';
import Owner from './Owner';

const disabledScreens = { AccountDisabled: AccountDisabledScreen };
const newOwnerScreens = { RegisterCompany: RegisterCompanyScreen };

// Memoised, because its parent follows the outbox and every screen is below it.
const CompanyScreens = memo(function Screens({ company }: { company: Company }): ReactElement {
  const { role } = useSession();
  return (
    <CompanyProvider company={company}>
      <Stage country={countryOf(company)} hasDesk={role === 'admin'}>
        {role === 'admin' ? <Owner /> : <Agent />}
      </Stage>
    </CompanyProvider>
  );
});

function AtWork(): ReactElement {
  const { t } = useTranslation();
  const company = useCompanyRead();
  const signOut = useSignOut();
  if (!company.data) {
    return (
      <Stage country={null} centred>
        <Unloaded {...company} />
        {company.failed && <Button kind="link" label={t('account.signOut')} onPress={signOut} />}
      </Stage>
    );
  }
  return <CompanyScreens company={company.data} />;
}

function SignedIn(): ReactElement {
  const { disabled, company_id } = useSession();
  if (company_id && !disabled) {
    return <AtWork />;
  }
  return (
    <Stage country={null}>
      <Navigator screens={disabled ? disabledScreens : newOwnerScreens} />
    </Stage>
  );
}

export function Root(): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const phase = useDeviceState(state => state.phase);
  const session = useDeviceState(state => state.session);
  const workspace = useDeviceState(state => state.workspace);
  const signedIn = useMemo(
    () => session && workspace && { session, workspace },
    [session, workspace],
  );

  if (phase === 'loading') {
    return null;
  }
  if (phase === 'unreadable') {
    return (
      <Stage country={null} centred>
        <Message
          icon="database-alert"
          text={t('errors.STORAGE_UNREADABLE')}
          action={{ label: t('common.retry'), onPress: () => device.load() }}
        />
      </Stage>
    );
  }
  return signedIn ? (
    <WorkspaceProvider key={signedIn.session.token} signedIn={signedIn}>
      <SignedIn />
    </WorkspaceProvider>
  ) : (
    <Stage country={null}>
      <Navigator screens={guestScreens} />
    </Stage>
  );
}
