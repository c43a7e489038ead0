import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../components/layout';
import { List } from '../../components/List';
import { SearchBar } from '../../components/SearchBar';
import { useReceipts } from '../../hooks/usePayments';
import { Screen } from '../shell/Screen';
import { PaymentLine } from './PaymentLine';

export function ReceiptsScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen title={t('receipt.list')}>
      <Toolbar>
        <SearchBar hint={t('receipt.searchHint')} onSearch={setQuery} />
      </Toolbar>
      <List
        list={useReceipts(query)}
        resetOn={query}
        renderRow={payment => <PaymentLine payment={payment} />}
        empty={{
          icon: 'receipt-text-outline',
          text: t(query ? 'receipt.noMatch' : 'receipt.empty'),
        }}
      />
    </Screen>
  );
}
