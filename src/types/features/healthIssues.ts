export type HealthIssuesRoutes = {
  HealthIssues: undefined;
  HealthIssueForm: { plantIds: string[] } | { reportId: string };
};

export type HealthIssuesErrorCode = never;
