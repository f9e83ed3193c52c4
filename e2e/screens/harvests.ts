import type { ScreenCase } from '../support/screenCase';

export const harvestsScreens: ScreenCase[] = [];
