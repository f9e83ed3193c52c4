export type WorkerModeRoutes = {
  WorkerMode: undefined;
  ChoosePin: undefined;
  ResetPin: undefined;
};

export type WorkerModeErrorCode = never;
