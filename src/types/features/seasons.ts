export type SeasonsRoutes = {
  Seasons: { season?: string } | undefined;
  SeasonPlan: { planId: string };
  SeasonPlanForm: { planId?: string; season?: string } | undefined;
};

export type SeasonsErrorCode = 'seasons.errors.endBeforeStart' | 'seasons.errors.tooLong';
