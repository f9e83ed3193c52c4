import type { Feature } from '@/components/extensions';
import { ForgotPasswordScreen, ResetPasswordScreen } from '@/features/auth';

import { AccountRows } from './AccountRows';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SignInAgainScreen } from './SignInAgainScreen';

export const accountFeature: Feature = {
  ownerScreens: {
    SignInAgain: SignInAgainScreen,
    ChangePassword: ChangePasswordScreen,
    DeleteAccount: DeleteAccountScreen,
    // Not for worker mode: the reset code may arrive on the phone that the worker holds.
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
  },
  slots: { settingsRows: [{ order: 90, Component: AccountRows }] },
};
