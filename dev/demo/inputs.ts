import type { DemoFarm } from './farm';

export const seedInputs: (demo: DemoFarm) => Promise<void> = async () => {};
