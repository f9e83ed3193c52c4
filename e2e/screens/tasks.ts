import type { ScreenCase } from '../support/screenCase';

export const tasksScreens: ScreenCase[] = [];
