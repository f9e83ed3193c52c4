export type AuthRoutes = {
  SignIn: undefined;
  Register: undefined;
  /** `email` prefills the form. A signed-in phone always uses its own account's. */
  ForgotPassword: { email: string } | undefined;
  ResetPassword: { email: string };
};

export type AuthErrorCode =
  | 'auth.errors.emailTaken'
  | 'auth.errors.wrongCredentials'
  | 'auth.errors.wrongPassword'
  | 'auth.errors.wrongCode'
  | 'auth.errors.sessionExpired'
  | 'auth.errors.offline';
