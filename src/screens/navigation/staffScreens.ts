import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { DayBookScreen } from '../cash/DayBookScreen';
import { HandoversScreen } from '../cash/HandoversScreen';
import { CustomerScreen } from '../customers/CustomerScreen';
import { HistoryScreen } from '../customers/HistoryScreen';
import { StatementScreen } from '../customers/StatementScreen';
import { ReceiptsScreen } from '../payments/ReceiptsScreen';
import { RecordPaymentScreen } from '../payments/RecordPaymentScreen';
import { SyncListScreen } from '../sync/SyncListScreen';
import type { Screens } from './routes';

/** What the owner and the agents both have. */
export const staffScreens: Screens = {
  Customer: CustomerScreen,
  History: HistoryScreen,
  Statement: StatementScreen,
  RecordPayment: RecordPaymentScreen,
  Receipts: ReceiptsScreen,
  DayBook: DayBookScreen,
  Handovers: HandoversScreen,
  SyncList: SyncListScreen,
  ChangePassword: ChangePasswordScreen,
};
