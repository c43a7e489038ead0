import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Delivery } from '../../hooks/useAccount';
import type { Period } from '../../lib/domain/calendar';
import type { CustomerFilter } from '../../lib/domain/types/customers';
import type { AdjustmentKind } from '../../lib/domain/types/ledger';

export type TabRoutes = {
  Home: undefined;
  GenerateBill: { period: Period } | undefined;
  Payments: { period: Period } | undefined;
  More: undefined;
};

/** With no id, a form adds a record. */
type FormParams = { id: string } | undefined;

export type Routes = {
  Welcome: undefined;
  ServerAddress: { next: 'AdminSignIn' | 'AgentSignIn' } | undefined;
  AdminSignIn: undefined;
  SignUp: undefined;
  Verify: { email: string; password: string; delivery: Delivery };
  ForgotPassword: { email: string };
  ResetPassword: { email: string; delivery: Delivery };
  AgentSignIn: undefined;
  AccountDisabled: undefined;
  RegisterCompany: undefined;
  ChangePassword: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CompanyProfile: undefined;
  Packages: undefined;
  PackageForm: FormParams;
  Agents: undefined;
  AgentForm: FormParams;
  Areas: undefined;
  AreaForm: FormParams;
  Customers: CustomerFilter | undefined;
  CustomerForm: FormParams;
  Customer: { id: string };
  History: { id: string };
  RecordPayment: { id: string };
  Adjustment: { id: string; kind: AdjustmentKind };
  Receipts: undefined;
  /** A null agent is the office. */
  DayBook: { agentId: string | null };
  Handovers: { agentId: string };
  ReceiveCash: { agentId: string };
  Reviews: undefined;
  AgentHome: undefined;
  AgentMenu: undefined;
  SyncList: undefined;
  Import: undefined;
  Export: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const Stack = createNativeStackNavigator<Routes>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
