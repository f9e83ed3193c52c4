import type { ScreenCase } from '../support/screenCase';

export const plantingScreens: ScreenCase[] = [];
