import type { ScreenCase } from '../support/screenCase';

export const waterScreens: ScreenCase[] = [];
