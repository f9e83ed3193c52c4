import type { Health, Stage } from '@/types/records';

export const STAGES: readonly Stage[] = [
  'seed',
  'seedling',
  'vegetative',
  'flowering',
  'fruiting',
  'ripening',
  'harvesting',
  'completed',
];
export const HEALTH_STATES: readonly Health[] = ['healthy', 'stressed', 'diseased', 'dead'];

export const MAX_PLANTS_PER_STEP = 50_000;

export type PlantingMethod = 'transplant' | 'directSowing';

export const INITIAL_STAGES: Record<PlantingMethod, Stage> = {
  transplant: 'seedling',
  directSowing: 'seed',
};

export interface PlantState {
  stage: Stage;
  health: Health;
}

export type PlantAction =
  { type: 'advanceStage' | 'revertStage' | 'complete' } | { type: 'setHealth'; health: Health };

export const SKIP_REASONS = [
  'dead',
  'completed',
  'firstStage',
  'unchanged',
  'batchCompleted',
  'bagUnavailable',
] as const;

/** Why an action left a plant as it was. */
export type SkipReason = (typeof SKIP_REASONS)[number];

export type StageCounts = Partial<Record<Stage, number>>;

/** Lists the stages that have plants, in growth order. */
export function listPresentStages(stageCounts: StageCounts): Stage[] {
  return STAGES.filter((stage) => stageCounts[stage]);
}

export function getNextStage(stage: Stage): Stage | undefined {
  return STAGES[STAGES.indexOf(stage) + 1];
}

export function getPreviousStage(stage: Stage): Stage | undefined {
  return STAGES[STAGES.indexOf(stage) - 1];
}

export function isLiving({ stage, health }: PlantState): boolean {
  return stage !== 'completed' && health !== 'dead';
}

export function needsCare(health: Health): boolean {
  return health === 'stressed' || health === 'diseased';
}

/** Returns the state after `action`, or the reason why it does not apply. */
export function applyPlantAction(
  { stage, health }: PlantState,
  action: PlantAction,
): PlantState | SkipReason {
  if (action.type === 'setHealth') {
    if (stage === 'completed') return 'completed';
    return action.health === health ? 'unchanged' : { stage, health: action.health };
  }
  if (health === 'dead') return 'dead';
  if (action.type === 'revertStage') {
    const previousStage = getPreviousStage(stage);
    return previousStage ? { stage: previousStage, health } : 'firstStage';
  }
  const nextStage = getNextStage(stage);
  if (!nextStage) return 'completed';
  return { stage: action.type === 'complete' ? 'completed' : nextStage, health };
}
