export type WorkerModeRoutes = {
  WorkerMode: undefined;
  ChoosePin: undefined;
  ResetPin: undefined;
};
