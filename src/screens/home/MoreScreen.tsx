import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Heading } from '../../components/layout';
import { Row } from '../../components/Row';
import { AccountRows } from '../account/AccountRows';
import { Screen } from '../shell/Screen';

const GROUPS = [
  {
    heading: 'more.business',
    links: [
      ['Customers', 'customer.list', 'account-multiple-outline'],
      ['Packages', 'package.list', 'television-classic'],
      ['Agents', 'agent.list', 'walk'],
      ['Areas', 'area.list', 'map-marker-outline'],
    ],
  },
  {
    heading: 'more.books',
    links: [
      ['Receipts', 'receipt.list', 'receipt-text-outline'],
      ['Reviews', 'review.title', 'account-clock-outline'],
      ['Import', 'import.title', 'file-import-outline'],
      ['Export', 'export.title', 'file-export-outline'],
    ],
  },
  { heading: 'more.account', links: [['CompanyProfile', 'company.profile', 'storefront-outline']] },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('tabs.More')}>
      <ScrollView>
        {GROUPS.map(({ heading, links }) => (
          <Fragment key={heading}>
            <Heading>{t(heading)}</Heading>
            {links.map(([route, title, icon]) => (
              <Row
                key={route}
                icon={icon}
                title={t(title)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </Fragment>
        ))}
        <AccountRows />
      </ScrollView>
    </Screen>
  );
}
