import { useEffect, type ComponentType, type ReactElement } from 'react';
import { AdminSignInScreen } from '../account/AdminSignInScreen';
import { AgentSignInScreen } from '../account/AgentSignInScreen';
import { ForgotPasswordScreen } from '../account/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../account/ResetPasswordScreen';
import { ServerAddressScreen } from '../account/ServerAddressScreen';
import { SignUpScreen } from '../account/SignUpScreen';
import { VerifyScreen } from '../account/VerifyScreen';
import { WelcomeScreen } from '../account/WelcomeScreen';
import { roles, type Role } from './roles';
import type { Screens } from './routes';

/** The screens behind a sign-in are downloaded while the password is typed. */
function preparing<Props extends object>(
  role: Role,
  SignIn: ComponentType<Props>,
): ComponentType<Props> {
  return function Preparing(props: Props): ReactElement {
    useEffect(() => {
      roles[role].prepare?.();
    }, []);
    return <SignIn {...props} />;
  };
}

export const guestScreens: Screens = {
  Welcome: WelcomeScreen,
  ServerAddress: ServerAddressScreen,
  AdminSignIn: preparing('owner', AdminSignInScreen),
  SignUp: SignUpScreen,
  Verify: VerifyScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  AgentSignIn: preparing('agent', AgentSignInScreen),
};
