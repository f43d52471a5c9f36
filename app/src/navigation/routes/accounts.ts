import { PhoneSignIn } from '../../screens/PhoneSignIn';
import { ResetPassword } from '../../screens/ResetPassword';
import { SignedInDevices } from '../../screens/SignedInDevices';
import { SignIn } from '../../screens/SignIn';
import { SignUp } from '../../screens/SignUp';
import { VerifyAddress } from '../../screens/VerifyAddress';
import { Welcome } from '../../screens/Welcome';
import type { Routes } from '../types';

declare global {
  interface RouteParams {
    Welcome: undefined;
    SignIn: undefined;
    SignUp: undefined;
    PhoneSignIn: undefined;
    ResetPassword: undefined;
    VerifyAddress: { kind?: 'email' | 'phone' } | undefined;
    SignedInDevices: undefined;
  }
}

export const accountsRoutes = {
  Welcome: { screen: Welcome, path: 'welcome', access: 'signedOut' },
  SignIn: { screen: SignIn, path: 'sign-in', access: 'signedOut' },
  SignUp: { screen: SignUp, path: 'sign-up', access: 'signedOut' },
  PhoneSignIn: { screen: PhoneSignIn, path: 'phone', access: 'signedOut' },
  ResetPassword: { screen: ResetPassword, path: 'reset-password', access: 'signedOut' },
  VerifyAddress: { screen: VerifyAddress, path: 'account/confirm/:kind?' },
  SignedInDevices: { screen: SignedInDevices, path: 'account/devices' },
} satisfies Routes;
