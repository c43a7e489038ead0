import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../components/layout';
import { List } from '../../components/List';
import { SearchBar } from '../../components/SearchBar';
import { useReceipts } from '../../hooks/usePayments';
import { useSearch } from '../../hooks/useSearch';
import { Screen } from '../shell/Screen';
import { PaymentLine } from './PaymentLine';

export function ReceiptsScreen(): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <Screen title={t('receipt.list')}>
      <Toolbar>
        <SearchBar hint={t('receipt.searchHint')} {...search} />
      </Toolbar>
      <List
        list={useReceipts(search.query)}
        resetOn={search.query}
        renderRow={payment => <PaymentLine payment={payment} />}
        empty={{
          icon: 'receipt-text-outline',
          text: t(search.query ? 'receipt.noMatch' : 'receipt.empty'),
        }}
      />
    </Screen>
  );
}
