export type SafetyErrorCode = 'safety.errors.needsOverride';
