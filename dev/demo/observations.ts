import type { DemoFarm } from './farm';

export const seedObservations: (demo: DemoFarm) => Promise<void> = async () => {};
