import type { DemoFarm } from './farm';

export const seedMoney: (demo: DemoFarm) => Promise<void> = async () => {};
