import { groupBy } from '@/domain/collections';
import { toCalendarDate } from '@/domain/dates';
import { listHistoryEvents, type HealthEvent, type StageEvent } from '@/domain/plantHistory';
import type { CalendarDate, Instant } from '@/types/records';

import type { Measurement } from '../schema';
import type { Db } from '../types';
import { listPlantApplications, type ApplicationSummary } from './applications';
import { listPlantIssues, type PlantIssue } from './healthIssues';
import { listPhotos } from './photos';
import { listMeasurements } from './plantDetail';
import { getRecord } from './records';

const MIN_LATEST_ENTRY_COUNT = 3;

/** `date` is set for a record that can be dated before `at`, the instant it was entered. */
type TimelineEvent = { at: Instant; date?: CalendarDate } & (
  | StageEvent
  | HealthEvent
  | { kind: 'issue'; issue: PlantIssue }
  | { kind: 'application'; application: ApplicationSummary }
  | { kind: 'measurement'; measurement: Measurement }
  | { kind: 'photos'; photoIds: string[] }
);

export type TimelineEntry = TimelineEvent & { key: string; date: CalendarDate };
export type TimelineFilter = TimelineEvent['kind'] | 'all';

async function listEvents(
  db: Db,
  plantId: string,
  applicationLimit: number,
): Promise<TimelineEvent[]> {
  const { history } = await getRecord(db, 'plant', plantId);
  const events: TimelineEvent[] = listHistoryEvents(history);
  for (const measurement of await listMeasurements(db, plantId))
    events.push({
      kind: 'measurement',
      measurement,
      at: measurement.createdAt,
      date: measurement.date,
    });
  for (const issue of await listPlantIssues(db, plantId))
    events.push({ kind: 'issue', issue, at: issue.createdAt, date: issue.date });
  for (const application of await listPlantApplications(db, plantId, applicationLimit))
    events.push({ kind: 'application', application, at: application.appliedAt });

  const photosByDate = groupBy(await listPhotos(db, [plantId]), (photo) =>
    toCalendarDate(photo.takenAt),
  );
  for (const photos of photosByDate.values())
    events.push({
      kind: 'photos',
      photoIds: photos.map((photo) => photo.id),
      at: photos[0].takenAt,
    });
  return events;
}

function compareChronologically(first: TimelineEntry, second: TimelineEntry): number {
  return (
    Date.parse(first.date) - Date.parse(second.date) || Date.parse(first.at) - Date.parse(second.at)
  );
}

async function listEntries(
  db: Db,
  plantId: string,
  applicationLimit: number,
): Promise<TimelineEntry[]> {
  return (await listEvents(db, plantId, applicationLimit))
    .map((event, index) => ({
      ...event,
      key: `${event.kind}-${index}`,
      date: event.date ?? toCalendarDate(event.at),
    }))
    .sort(compareChronologically)
    .reverse();
}

/** Lists what happened to the plant, newest first. The photos of one day are one entry. */
export async function listTimelineEntries(
  db: Db,
  plantId: string,
  filter: TimelineFilter,
  limit: number,
): Promise<TimelineEntry[]> {
  const entries = await listEntries(db, plantId, limit);
  return entries.filter((entry) => filter === 'all' || entry.kind === filter).slice(0, limit);
}

/** Lists the first few entries and the newest of each kind, so that daily logs hide no issue. */
export async function listLatestTimelineEntries(db: Db, plantId: string): Promise<TimelineEntry[]> {
  const entries = await listEntries(db, plantId, 1);
  const newestEntries = [...groupBy(entries, (entry) => entry.kind).values()].map(
    ([newest]) => newest,
  );
  return entries.filter(
    (entry, index) => index < MIN_LATEST_ENTRY_COUNT || newestEntries.includes(entry),
  );
}
