import type { ScreenCase } from '../support/screenCase';

export const accountScreens: ScreenCase[] = [];
