import type { ScreenCase } from '../support/screenCase';

export const farmScreens: ScreenCase[] = [];
