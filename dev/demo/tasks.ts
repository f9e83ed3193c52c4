import type { DemoFarm } from './farm';

export const seedTasks: (demo: DemoFarm) => Promise<void> = async () => {};
