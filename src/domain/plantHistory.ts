import type { Health, Instant, PlantHistory, Stage } from '@/types/records';

import { countDaysBetween, toCalendarDate } from './dates';
import { getPreviousStage } from './plants';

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
