import type { Credentials } from '@/api/auth';
import { saveTank } from '@/db/commands/applications';
import { updateBatch } from '@/db/commands/batches';
import { changePlants } from '@/db/commands/plants';
import { saveBuyer } from '@/db/commands/sales';
import { createTunnel, deleteTunnel } from '@/db/commands/tunnels';
import { openAccount, type NodeFarm } from '@dev/node/account';
import { connectToServer, createNodeServices } from '@dev/node/services';
import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray } from '@dev/testing/inputBuilders';

/** Lets two phones edit one farm offline, into conflicts, merge problems and a PHI violation. */
export async function seedMergedFarm(farm: NodeFarm, credentials: Credentials) {
  const { database } = farm;
  const { tunnelId, batchId, plantIds } = await database.write((transaction) =>
    buildPlantedTunnel(transaction, { bagsPerRow: 24 }),
  );
  const shared = await database.write((transaction) => buildTunnel(transaction, { name: 'T2' }));
  const deleted = await database.write((transaction) => buildTunnel(transaction, { name: 'T3' }));
  const target = { targetType: 'tunnel', targetId: tunnelId } as const;
  const { applicationId, ...stock } = await database.write((transaction) =>
    buildSpray(transaction, target),
  );
  const line = {
    ...stock,
    actualDoseBaseUnits: 1_000_000,
    unit: 'L',
    reiHours: 0,
    phiDays: 0,
  } as const;
  await farm.synchronize();

  const services = createNodeServices(connectToServer(process.env.E2E_SERVER_URL!));
  const otherFarm = await openAccount(services, credentials);
  await otherFarm.synchronize();
  await otherFarm.database.write(async (transaction) => {
    await changePlants(transaction, plantIds, { type: 'setHealth', health: 'stressed' });
    await updateBatch(transaction, batchId, { variety: 'Ruby King', plannedBags: 480 });
    await saveTank(transaction, { ...target, method: 'spray', lines: [line] });
    await transaction.update('application', applicationId, { phiDays: 14, operator: 'Nimal' });
    await createTunnel(transaction, { name: 'Roadside', code: 'T4' });
    await buildActiveBatch(transaction, { name: 'Yellow pepper', bagIds: shared.bagIds });
    await deleteTunnel(transaction, deleted.tunnelId);
  });
  await database.write(async (transaction) => {
    await changePlants(transaction, plantIds, { type: 'advanceStage' });
    await updateBatch(transaction, batchId, { name: 'Red pepper, Maha' });
    const buyerId = await saveBuyer(transaction, { name: 'Green Basket Stores' });
    await buildPicking(transaction, { batchId, buyerId, lines: [{ kg: 80, price: 700 }] });
    await saveTank(transaction, { ...target, method: 'spray', lines: [line] });
    await transaction.update('application', applicationId, { phiDays: 7 });
    await createTunnel(transaction, { name: 'Lower terrace', code: 'T4' });
    const bagIds = [...shared.bagIds, ...deleted.bagIds];
    await buildActiveBatch(transaction, { name: 'Orange pepper', bagIds });
  });
  await otherFarm.synchronize();
  await farm.synchronize();
}
