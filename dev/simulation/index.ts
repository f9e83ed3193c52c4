import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { RuleError } from '@/domain/ruleError';

import { SimulatedDevice, type DeviceState } from './device';
import { EditLog, serializeContent } from './editLog';
import { runRandomEdit } from './edits';
import { FaultyNetwork } from './network';
import { SeededRandom } from './random';
import { createReusedSqlite } from './reusedSqlite';
import { MemoryServer } from '../memoryServer';
import { createNodeServices } from '../node/services';
import { buildPlantedTunnel } from '../testing/builders';
import { TEST_CREDENTIALS } from '../testing/testPhone';

const DEVICE_COUNT = 3;
const STEP_COUNT = 30;
const CLOCK_SKEWS_MS = [0, 1, -1, 10 * MINUTE_MS, -10 * MINUTE_MS, DAY_MS, -DAY_MS];
/** A step that takes no time makes edits with equal timestamps. */
const STEP_DURATIONS_MS = [0, 0, 1, 1000, MINUTE_MS];

export interface SimulationResult {
  /** The content of each record, sorted. */
  serverRecords: string[];
  devices: DeviceState[];
  lostVersions: string[];
}

/** Three devices edit one farm over a faulty network, then sync over a sound one. */
export class Simulation {
  private nowMs = Date.parse('2027-01-09T02:00:00Z');
  private readonly server = new MemoryServer({ now: () => this.nowMs });
  private readonly editLog = new EditLog();
  private readonly devices: SimulatedDevice[] = [];
  private readonly clocks: { skewMs: number }[] = [];
  private readonly random: SeededRandom;
  private network: FaultyNetwork | undefined;

  constructor(seed: number) {
    this.random = new SeededRandom(seed);
  }

  async run(): Promise<SimulationResult> {
    try {
      while (this.devices.length < DEVICE_COUNT) await this.addDevice();
      await this.runStepsWithFaults();
      for (const device of [...this.devices, ...this.devices]) await device.farm.synchronize();
      return await this.getResult();
    } finally {
      for (const device of this.devices) await device.deleteFarm();
    }
  }

  private async runStepsWithFaults(): Promise<void> {
    this.network = new FaultyNetwork(this.random);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await this.runStep();
    await this.network.deliverAllLateRequests();
    this.network = undefined;
  }

  private async addDevice(): Promise<void> {
    const clock = {
      skewMs: this.random.pickItem(CLOCK_SKEWS_MS),
      now: (): number => this.nowMs + clock.skewMs,
    };
    const runWhileWaiting = async (): Promise<void> => {
      await this.editFarm(device);
      await this.runStep(device);
      await this.runStep();
    };
    const connection = this.server.connect(
      (_request, forward) => this.network?.sendRequest(forward, runWhileWaiting) ?? forward(),
    );
    const device = await SimulatedDevice.signIn({
      ...createNodeServices(connection, clock),
      ids: this.random,
      sqlite: createReusedSqlite(this.devices.length),
    });
    if (this.devices.length === 0) {
      await device.farm.database.write((transaction) =>
        buildPlantedTunnel(transaction, { bagsPerRow: 2 }),
      );
    }
    await device.farm.synchronize();
    this.devices.push(device);
    this.clocks.push(clock);
  }

  private async runStep(device = this.random.pickItem(this.devices)): Promise<void> {
    const { random } = this;
    this.nowMs += random.pickItem(STEP_DURATIONS_MS);
    const percentile = random.pickInteger(100);
    if (percentile < 48) await this.editFarm(device);
    else if (percentile < 78) await device.attemptSync();
    else if (percentile < 87) await this.network?.deliverLateRequest();
    else if (percentile < 93) await device.restartApp();
    else if (percentile < 98) random.pickItem(this.clocks).skewMs = random.pickItem(CLOCK_SKEWS_MS);
    else this.server.expireAccessTokens();
  }

  private async editFarm({ farm }: SimulatedDevice): Promise<void> {
    try {
      await farm.database.write((transaction) =>
        this.editLog.recordCommand(transaction, (logged) => runRandomEdit(logged, this.random)),
      );
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
    }
  }

  private async getResult(): Promise<SimulationResult> {
    const records = this.server.getFarm(TEST_CREDENTIALS.email).listRecords();
    const types = new Set(records.map((record) => record.type));
    return {
      serverRecords: records.map((record) => serializeContent(record.id, record)).sort(),
      devices: await Promise.all(this.devices.map((device) => device.getState(types))),
      lostVersions: this.editLog.listLostVersions(records),
    };
  }
}
