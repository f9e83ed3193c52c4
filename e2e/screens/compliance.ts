import type { ScreenCase } from '../support/screenCase';

export const complianceScreens: ScreenCase[] = [];
