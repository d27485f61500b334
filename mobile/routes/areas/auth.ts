import { ForgotPassword } from '@/components/auth/ForgotPassword';
import { ResetPassword } from '@/components/auth/ResetPassword';
import { SignIn } from '@/components/auth/SignIn';
import { SignUp } from '@/components/auth/SignUp';
import type { Area } from '../area';

export type AuthParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  ResetPassword: undefined;
};

export const authArea: Area<AuthParams> = {
  screens: {
    SignIn: { component: SignIn, path: 'sign-in' },
    SignUp: { component: SignUp, path: 'sign-up' },
    ForgotPassword: { component: ForgotPassword, path: 'forgot-password' },
    ResetPassword: { component: ResetPassword, path: 'reset-password' },
  },
};
