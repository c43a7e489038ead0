import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Fact';
import { IconButton } from '../../components/IconButton';
import { Block } from '../../components/layout';
import { usePortalPassword } from '../../hooks/usePortalPassword';
import { useAgents, usePackages } from '../../hooks/useRecords';
import { useIsAdmin, useSession } from '../../hooks/WorkspaceProvider';
import type { Customer } from '../../lib/domain/types/customers';
import { joinFacts, useFormat } from '../../lib/format';

const MASK = '••••••••';

function AssignedAgent({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Fact label={t('agent.one')} value={useAgents().data?.find(agent => agent.id === id)?.name} />
  );
}

export function CustomerFacts({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useIsAdmin();
  const { name } = useSession();
  const plan = usePackages().data?.find(({ id }) => id === customer.package_id);
  const { password, toggle } = usePortalPassword(customer.id);
  return (
    <Block>
      <Fact label={t('customer.box')} value={customer.box_number} />
      <Fact label={t('common.phone')} value={customer.phone} />
      <Fact label={t('customer.address')} value={customer.address} />
      <Fact label={t('customer.idNumber')} value={customer.id_number} />
      <Fact label={t('area.one')} value={customer.area_name} />
      {isAdmin ? (
        <AssignedAgent id={customer.agent_id} />
      ) : (
        <Fact label={t('agent.one')} value={name} />
      )}
      <Fact
        label={t('package.one')}
        value={joinFacts(plan?.name, format.money(customer.monthly_price))}
      />
      <Fact label={t('customer.registered')} value={format.day(customer.registration_date)} />
      <Fact label={t('customer.oldBalance')} value={format.money(customer.old_balance)} />
      <Fact label={t('customer.username')} value={customer.portal_username} />
      <Fact
        label={t('customer.password')}
        value={customer.has_portal_password ? (password ?? MASK) : null}
      >
        {isAdmin && (
          <IconButton
            icon={password === null ? 'eye' : 'eye-off'}
            label={t(password === null ? 'customer.reveal' : 'customer.conceal')}
            onPress={toggle}
          />
        )}
      </Fact>
    </Block>
  );
}
