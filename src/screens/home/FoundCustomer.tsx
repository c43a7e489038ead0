import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import type { CustomerRow } from '../../hooks/useCustomers';
import { joinFacts, useFormat } from '../../lib/format';

export function FoundCustomer({
  customer: { name, balance, box_number, area_name, address, status, sync },
  onPress,
}: {
  customer: CustomerRow;
  onPress(): void;
}): ReactElement {
  const format = useFormat();
  return (
    <Row
      brief
      title={name}
      figure={format.balance(balance)}
      details={[joinFacts(box_number, area_name, address)]}
      states={[status !== 'connected' && status, sync]}
      onPress={onPress}
    />
  );
}
