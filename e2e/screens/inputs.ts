import type { ScreenCase } from '../support/screenCase';

export const inputsScreens: ScreenCase[] = [];
