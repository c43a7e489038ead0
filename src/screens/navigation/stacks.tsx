import { AdminSignInScreen } from '../account/AdminSignInScreen';
import { AgentSignInScreen } from '../account/AgentSignInScreen';
import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { ForgotPasswordScreen } from '../account/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../account/ResetPasswordScreen';
import { ServerAddressScreen } from '../account/ServerAddressScreen';
import { SignUpScreen } from '../account/SignUpScreen';
import { VerifyScreen } from '../account/VerifyScreen';
import { WelcomeScreen } from '../account/WelcomeScreen';
import { DayBookScreen } from '../cash/DayBookScreen';
import { HandoversScreen } from '../cash/HandoversScreen';
import { ReceiveCashScreen } from '../cash/ReceiveCashScreen';
import { ReviewsScreen } from '../cash/ReviewsScreen';
import { CompanyProfileScreen } from '../company/CompanyProfileScreen';
import { AdjustmentScreen } from '../customers/AdjustmentScreen';
import { CustomerFormScreen } from '../customers/CustomerFormScreen';
import { CustomerScreen } from '../customers/CustomerScreen';
import { CustomersScreen } from '../customers/CustomersScreen';
import { HistoryScreen } from '../customers/HistoryScreen';
import { ReceiptsScreen } from '../payments/ReceiptsScreen';
import { RecordPaymentScreen } from '../payments/RecordPaymentScreen';
import { AgentFormScreen } from '../records/AgentFormScreen';
import { AgentsScreen } from '../records/AgentsScreen';
import { AreaFormScreen } from '../records/AreaFormScreen';
import { AreasScreen } from '../records/AreasScreen';
import { PackageFormScreen } from '../records/PackageFormScreen';
import { PackagesScreen } from '../records/PackagesScreen';
import { AgentHomeScreen } from '../round/AgentHomeScreen';
import { AgentMenuScreen } from '../round/AgentMenuScreen';
import { ExportScreen } from '../spreadsheets/ExportScreen';
import { ImportScreen } from '../spreadsheets/ImportScreen';
import { SyncListScreen } from '../sync/SyncListScreen';
import { AdminTabs } from './AdminTabs';
import { Stack } from './routes';

export const guestScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
    <Stack.Screen name="AdminSignIn" component={AdminSignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="Verify" component={VerifyScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="AgentSignIn" component={AgentSignInScreen} />
  </>
);

const sharedScreens = (
  <>
    <Stack.Screen name="Customer" component={CustomerScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} />
    <Stack.Screen name="Receipts" component={ReceiptsScreen} />
    <Stack.Screen name="DayBook" component={DayBookScreen} />
    <Stack.Screen name="Handovers" component={HandoversScreen} />
    <Stack.Screen name="SyncList" component={SyncListScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </>
);

export const agentScreens = (
  <>
    <Stack.Screen name="AgentHome" component={AgentHomeScreen} />
    <Stack.Screen name="AgentMenu" component={AgentMenuScreen} />
    {sharedScreens}
  </>
);

export const adminScreens = (
  <>
    <Stack.Screen name="Tabs" component={AdminTabs} />
    <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
    <Stack.Screen name="Packages" component={PackagesScreen} />
    <Stack.Screen name="PackageForm" component={PackageFormScreen} />
    <Stack.Screen name="Agents" component={AgentsScreen} />
    <Stack.Screen name="AgentForm" component={AgentFormScreen} />
    <Stack.Screen name="Areas" component={AreasScreen} />
    <Stack.Screen name="AreaForm" component={AreaFormScreen} />
    <Stack.Screen name="Customers" component={CustomersScreen} />
    <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
    <Stack.Screen name="Adjustment" component={AdjustmentScreen} />
    <Stack.Screen name="ReceiveCash" component={ReceiveCashScreen} />
    <Stack.Screen name="Reviews" component={ReviewsScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    {sharedScreens}
  </>
);
