import type { ScreenCase } from '../support/screenCase';

export const moneyScreens: ScreenCase[] = [];
