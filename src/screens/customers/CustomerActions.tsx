import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { useToday } from '../../hooks/useCompany';
import { useWrite } from '../../hooks/useWrite';
import { DatePicker } from '../../lib/device/DatePicker';
import type { Day } from '../../lib/domain/calendar';
import type { Customer, CustomerStatus } from '../../lib/domain/types/customers';
import { ask } from '../../lib/questions';

/** What only the administrator does to a customer. */
export function CustomerActions({
  customer: { id, name, status },
}: {
  customer: Customer;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const write = useWrite();
  const today = useToday();
  const [picksDate, setPicksDate] = useState(false);

  const setStatus = (next: CustomerStatus): Promise<boolean> =>
    write({ resource: 'customers', action: 'update', id, body: { status: next } }, name);
  const disconnect = async (): Promise<void> => {
    if (
      await ask({
        title: t('customer.disconnectTitle', { name }),
        message: t('customer.disconnectEffect'),
        confirmLabel: t('customer.disconnect'),
      })
    ) {
      await setStatus('disconnected');
    }
  };
  const reRegister = (registration_date: Day): void => {
    setPicksDate(false);
    write({ resource: 'customers', action: 're-register', id, body: { registration_date } }, name);
  };
  return (
    <>
      <Row
        icon="plus-box-outline"
        title={t('adjustment.charge')}
        onPress={() => navigate('Adjustment', { id, kind: 'charge' })}
      />
      <Row
        icon="minus-box-outline"
        title={t('adjustment.discount')}
        onPress={() => navigate('Adjustment', { id, kind: 'discount' })}
      />
      {status === 'connected' ? (
        <Row
          icon="power-plug-off"
          title={t('customer.disconnect')}
          details={[t('customer.disconnectEffect')]}
          onPress={disconnect}
        />
      ) : (
        <Row
          icon="power-plug"
          title={t('customer.connect')}
          details={[t('customer.connectEffect')]}
          onPress={() => setStatus('connected')}
        />
      )}
      <Row
        icon="calendar-refresh"
        title={t('customer.reRegister')}
        details={[t('customer.reRegisterEffect')]}
        onPress={() => setPicksDate(true)}
      />
      {picksDate && (
        <DatePicker
          title={t('customer.registered')}
          value={today}
          onPick={reRegister}
          onCancel={() => setPicksDate(false)}
        />
      )}
    </>
  );
}
