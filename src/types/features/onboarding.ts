export type OnboardingRoutes = {
  Onboarding: undefined;
};

export type OnboardingErrorCode = never;
