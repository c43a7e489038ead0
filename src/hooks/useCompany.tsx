import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { companyQuery } from '../api/setUp';
import type { Change, Marked } from '../api/sync/changes';
import { withRecordChanges } from '../api/sync/overlay/records';
import { deviceLocale } from '../lib/device/locale';
import { dayIn, isTimeZone, type Day } from '../lib/domain/calendar';
import type { Company } from '../lib/domain/types/company';
import { CurrencyContext, TimeZoneContext } from '../lib/format';
import type { Loaded } from '../lib/loading';
import { useRead } from './useRead';

const DAY_CHECK_MS = 10_000;

const CompanyContext = createContext<Marked<Company> | null>(null);
const TodayContext = createContext<Day>('');

function withCompanyChanges(company: Company, changes: readonly Change[]): Marked<Company> {
  return withRecordChanges('company', [company], changes)[0] ?? company;
}

export function useCompanyRead(): Loaded<Marked<Company>> {
  return useRead(companyQuery, withCompanyChanges);
}

export function CompanyProvider({
  company: stored,
  children,
}: {
  company: Marked<Company>;
  children: ReactNode;
}): ReactElement {
  // An old phone may lack the company's zone, and is most likely in the same one.
  const company = useMemo(
    () =>
      isTimeZone(stored.time_zone) ? stored : { ...stored, time_zone: deviceLocale().timeZone },
    [stored],
  );
  const timeZone = company.time_zone;
  const [today, setToday] = useState(() => dayIn(timeZone, Date.now()));
  useEffect(() => {
    const check = (): void => setToday(dayIn(timeZone, Date.now()));
    const timer = setInterval(check, DAY_CHECK_MS);
    check();
    return () => clearInterval(timer);
  }, [timeZone]);
  return (
    <CompanyContext value={company}>
      <TimeZoneContext value={timeZone}>
        <CurrencyContext value={company.currency}>
          <TodayContext value={today}>{children}</TodayContext>
        </CurrencyContext>
      </TimeZoneContext>
    </CompanyContext>
  );
}

export function useCompany(): Marked<Company> {
  return useContext(CompanyContext) as Marked<Company>;
}

/** Today in the company's time zone. */
export function useToday(): Day {
  return useContext(TodayContext);
}
