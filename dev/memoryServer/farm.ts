import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { toInstant } from '@/domain/dates';
import { deriveId } from '@/domain/ids';
import type { Clock } from '@/services/clock';
import type {
  PullResponse,
  PushedRecord,
  PushRequest,
  PushResponse,
  PushResult,
  ServerRecord,
} from '@/types/sync';

import { findRecordError } from './validation';

type Version = Required<Omit<ServerRecord, 'revision'>>;

/** The stored records by id, in revision order. */
export type FarmSnapshot = Map<string, { record: ServerRecord; deviceId: string }>;

/** One farm's records under the server's merge rules, held in memory. */
export class MemoryFarm {
  readonly media = new Map<string, ArrayBuffer>();
  private entries: FarmSnapshot = new Map();
  private epoch = randomUUID();
  private writeCount = 0;

  constructor(private readonly clock: Clock) {}

  push({ deviceId, records }: PushRequest): PushResponse {
    const previousCursor = this.getCursor();
    const results = records.map((record) => this.mergeRecord(record, deviceId));
    return {
      results,
      previousCursor,
      cursor: this.getCursor(),
      epoch: this.epoch,
      serverTime: toInstant(this.clock.now()),
    };
  }

  pull({ since = '', limit = 1000 }: { since?: string; limit?: number }): PullResponse {
    const changed = this.listRecords().filter((record) => record.revision > since);
    const records = changed.slice(0, limit);
    const cursor = records.at(-1)?.revision ?? this.getCursor();
    return {
      records,
      cursor,
      hasMore: changed.length > limit,
      epoch: this.epoch,
      serverTime: toInstant(this.clock.now()),
    };
  }

  listRecords(): ServerRecord[] {
    return [...this.entries.values()].map((entry) => entry.record);
  }

  createBackup(): FarmSnapshot {
    return new Map(this.entries);
  }

  restoreBackup(backup: FarmSnapshot): void {
    this.entries = new Map(backup);
    this.epoch = randomUUID();
  }

  private getCursor(): string {
    return toInstant(this.writeCount);
  }

  private storeVersion(version: Version, deviceId: string): ServerRecord {
    this.writeCount += 1;
    const record = { ...version, revision: this.getCursor() };
    this.entries.delete(record.id);
    this.entries.set(record.id, { record, deviceId });
    return record;
  }

  private storeHistory(
    { type, id: recordId, updatedAt, deleted, data }: Version | ServerRecord,
    deviceId: string,
  ): ServerRecord {
    const id = deriveId(
      'recordVersion',
      recordId,
      updatedAt,
      JSON.stringify([deleted, Object.entries(data).sort()]),
    );
    const now = toInstant(this.clock.now());
    const historyData = {
      recordType: type,
      recordId,
      version: { updatedAt, deleted, data },
      reviewed: false,
    };
    return (
      this.entries.get(id)?.record ??
      this.storeVersion(
        {
          type: 'recordVersion',
          id,
          createdAt: now,
          updatedAt: now,
          deleted: false,
          generated: true,
          data: historyData,
        },
        deviceId,
      )
    );
  }

  private mergeRecord(record: PushedRecord, deviceId: string): PushResult {
    const entry = this.entries.get(record.id);
    const detail =
      entry && entry.record.type !== record.type
        ? `id belongs to a record of type ${entry.record.type}`
        : findRecordError(record);
    if (detail)
      return { id: record.id, status: 'rejected', error: { code: 'invalid_record', detail } };

    const { baseRevision, generated = false, ...fields } = record;
    const pushed: Version = { ...fields, generated };
    const result: PushResult = { id: record.id, status: 'accepted' };
    if (!entry) {
      this.storeVersion(pushed, deviceId);
      return result;
    }

    let stored = entry.record;
    const merged = { ...pushed, data: { ...stored.data, ...pushed.data } };
    const isNewer = Date.parse(pushed.updatedAt) > Date.parse(stored.updatedAt);
    const changesContent =
      stored.deleted !== pushed.deleted || !isDeepStrictEqual(merged.data, { ...stored.data });
    const isSequential = stored.revision === baseRevision || entry.deviceId === deviceId;

    if (!generated && !stored.generated && changesContent && !isSequential) {
      result.status = 'conflict';
      result.history = this.storeHistory(isNewer ? stored : pushed, deviceId);
    }
    if (!generated && (stored.generated || isNewer)) stored = this.storeVersion(merged, deviceId);
    if (!isDeepStrictEqual(stored, { ...pushed, revision: stored.revision }))
      result.record = stored;
    return result;
  }
}
