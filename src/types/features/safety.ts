export type SafetyRoutes = Record<never, never>;

export type SafetyErrorCode = 'safety.errors.needsOverride';
