export type HealthIssuesRoutes = {
  HealthIssues: undefined;
  HealthIssue: { reportId: string };
  HealthIssueForm: { plantIds: string[] } | { reportId: string };
};
