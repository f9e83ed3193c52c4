import type { DemoFarm } from './farm';

export const seedWater: (demo: DemoFarm) => Promise<void> = async () => {};
