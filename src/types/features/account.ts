export type AccountRoutes = {
  SignInAgain: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};
