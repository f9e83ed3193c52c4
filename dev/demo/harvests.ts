import type { DemoFarm } from './farm';

export const seedHarvests: (demo: DemoFarm) => Promise<void> = async () => {};
