import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Picker } from '../../components/Picker';
import type { CustomerSort } from '../../lib/domain/types/customers';

interface Props {
  orders: readonly CustomerSort[];
  value: CustomerSort;
  onChange(sort: CustomerSort): void;
}

export function OrderButton({ orders, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="sort"
        label={`${t('dues.sort')}: ${t(`dues.order.${value}`)}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker
          label={t('dues.sort')}
          options={orders.map(sort => ({ value: sort, label: t(`dues.order.${sort}`) }))}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
