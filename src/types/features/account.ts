export type AccountRoutes = {
  SignInAgain: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type AccountErrorCode = never;
