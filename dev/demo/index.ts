import { isFarmEmpty } from '@/db/queries/farm';
import type { ServerConnection } from '@/services/network';

import { seedAudits } from './audits';
import { seedFarm } from './farm';
import { seedHarvests } from './harvests';
import { seedInputs } from './inputs';
import { DEMO_CREDENTIALS } from './login';
import { seedMoney } from './money';
import { seedNursery } from './nursery';
import { seedObservations } from './observations';
import { seedTasks } from './tasks';
import { createTimeline, DemoClock } from './timeline';
import { seedWater } from './water';
import { openAccount, type NodeFarm } from '../node/account';
import { createNodeServices } from '../node/services';

const SEEDERS = [
  seedNursery,
  seedObservations,
  seedTasks,
  seedInputs,
  seedWater,
  seedHarvests,
  seedMoney,
  seedAudits,
];

/** Pulls the demo farm from `server`, and first creates it there if it does not exist. */
export async function openDemoFarm(server: ServerConnection): Promise<NodeFarm> {
  const clock = new DemoClock();
  const farm = await openAccount(createNodeServices(server, clock), DEMO_CREDENTIALS);
  await farm.synchronize();
  if (await farm.database.read(isFarmEmpty)) {
    const demo = await seedFarm(createTimeline(farm, clock));
    for (const seedPart of SEEDERS) await seedPart(demo);
    await farm.synchronize();
  }
  return farm;
}
