import type { DemoFarm } from './farm';

export const seedNursery: (demo: DemoFarm) => Promise<void> = async () => {};
