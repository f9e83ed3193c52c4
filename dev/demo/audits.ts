import type { DemoFarm } from './farm';

export const seedAudits: (demo: DemoFarm) => Promise<void> = async () => {};
