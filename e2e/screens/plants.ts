import type { ScreenCase } from '../support/screenCase';

export const plantsScreens: ScreenCase[] = [];
