import type { CalendarDate, Health, Instant, PlantHistory, Stage } from '@/types/records';

import { combineDateAndTime, countDaysBetween, toCalendarDate } from './dates';
import { getPreviousStage } from './plants';
import { RuleError } from './ruleError';

export type StageEvent = { kind: 'stage'; at: Instant; stage: Stage } & (
  | { change: 'planted' }
  /** `dayCount` is the time spent in `previousStage`. */
  | { change: 'advanced' | 'reverted'; previousStage: Stage; dayCount: number }
);

export interface HealthEvent {
  kind: 'health';
  at: Instant;
  health: Health;
  previousHealth: Health;
}

/** Turns the stored states of a plant into the changes between them, oldest first. */
export function listHistoryEvents(history: PlantHistory): (StageEvent | HealthEvent)[] {
  const [initialState, ...laterStates] = history;
  if (!initialState) return [];

  const events: (StageEvent | HealthEvent)[] = [
    { kind: 'stage', change: 'planted', at: initialState.at, stage: initialState.stage },
  ];
  let previous = initialState;
  let stageStartedAt = initialState.at;
  for (const state of laterStates) {
    const { at, stage, health } = state;
    if (stage !== previous.stage) {
      events.push({
        kind: 'stage',
        change: stage === getPreviousStage(previous.stage) ? 'reverted' : 'advanced',
        at,
        stage,
        previousStage: previous.stage,
        dayCount: countDaysBetween(toCalendarDate(stageStartedAt), toCalendarDate(at)),
      });
      stageStartedAt = at;
    }
    if (health !== previous.health)
      events.push({ kind: 'health', at, health, previousHealth: previous.health });
    previous = state;
  }
  return events;
}

interface PlantDates {
  plantedOn: CalendarDate;
  stageChangedAt: Instant;
  history: PlantHistory;
}

/** Returns the fields that change. A history that began before the plant had a bag is kept. */
export function changePlantingDate(
  plant: PlantDates,
  plantedOn: CalendarDate,
): Partial<PlantDates> {
  const [initialState, ...laterStates] = plant.history;
  const changeDates = laterStates.map(({ at }) => toCalendarDate(at));
  if (changeDates.some((date) => date >= plant.plantedOn && date < plantedOn))
    throw new RuleError('plants.errors.plantedAfterChange');
  if (!initialState || toCalendarDate(initialState.at) !== plant.plantedOn) return { plantedOn };

  const at = combineDateAndTime(plantedOn);
  return {
    plantedOn,
    stageChangedAt: plant.stageChangedAt === initialState.at ? at : plant.stageChangedAt,
    history: [{ ...initialState, at }, ...laterStates],
  };
}
