export type AuthRoutes = {
  SignIn: undefined;
  Register: undefined;
};

export type AuthErrorCode =
  'auth.errors.emailTaken' | 'auth.errors.wrongCredentials' | 'auth.errors.offline';
