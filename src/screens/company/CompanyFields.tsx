import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/inputs/fields';
import { deviceLocale } from '../../lib/device/locale';
import type { CompanyInput } from '../../lib/domain/routes/company';
import type { Company } from '../../lib/domain/types/company';
import { typedCount } from '../../lib/validation';

type Values = Record<
  'name' | 'phone' | 'billing_day' | 'currency' | 'country' | 'time_zone',
  string
>;

export function companyValues(company?: Company): Values {
  return {
    name: company?.name ?? '',
    phone: company?.phone ?? '',
    billing_day: String(company?.billing_day ?? 1),
    currency: company?.currency ?? '',
    country: company?.country ?? '',
    time_zone: company?.time_zone ?? deviceLocale().timeZone,
  };
}

export function companyInput(values: Values): CompanyInput {
  return {
    ...values,
    billing_day: typedCount(values.billing_day),
    currency: values.currency.trim().toUpperCase(),
    country: values.country.trim().toUpperCase() || null,
    time_zone: values.time_zone.trim(),
  };
}

export function CompanyFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" kind="name" label={t('company.name')} />
      <TextField name="phone" kind="phone" label={t('common.phone')} />
      <TextField
        name="billing_day"
        kind="count"
        label={t('company.billingDay')}
        hint={t('company.billingDayHint')}
      />
      <TextField
        name="currency"
        kind="code"
        label={t('company.currency')}
        hint={t('company.currencyHint')}
      />
      <TextField
        name="country"
        kind="code"
        label={t('company.country')}
        hint={t('company.countryHint')}
      />
      <TextField
        name="time_zone"
        kind="exact"
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint')}
      />
    </>
  );
}
