import { AdminSignInScreen } from '../account/AdminSignInScreen';
import { AgentSignInScreen } from '../account/AgentSignInScreen';
import { ForgotPasswordScreen } from '../account/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../account/ResetPasswordScreen';
import { ServerAddressScreen } from '../account/ServerAddressScreen';
import { SignUpScreen } from '../account/SignUpScreen';
import { VerifyScreen } from '../account/VerifyScreen';
import { WelcomeScreen } from '../account/WelcomeScreen';
import type { Screens } from './routes';

export const guestScreens: Screens = {
  Welcome: WelcomeScreen,
  ServerAddress: ServerAddressScreen,
  AdminSignIn: AdminSignInScreen,
  SignUp: SignUpScreen,
  Verify: VerifyScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  AgentSignIn: AgentSignInScreen,
};
