import type { AuditSection } from '@/types/features/audits';

/** Stored items refer to these keys, so a key is never renamed or given another meaning. */
const QUESTION_KEYS = {
  site: ['siteHazards', 'tunnelCovers', 'entryHygiene'],
  seed: ['seedSource', 'seedLots', 'nurseryHygiene'],
  media: ['mediaSource', 'mediaStorage', 'mediaReuse'],
  water: ['waterSource', 'waterTest', 'tankCleaning', 'irrigationRecords'],
  fertilizer: ['feedingPlan', 'fertilizerStorage', 'fertilizerRecords'],
  scouting: ['weeklyScouting', 'pestPrevention', 'sickPlantRemoval'],
  spraying: ['registeredProducts', 'labelDoses', 'trainedOperators', 'sprayerCare', 'reentrySigns'],
  store: ['lockedStore', 'originalContainers', 'expiredStock', 'spillKit'],
  harvest: ['harvestIntervals', 'cleanCrates', 'handWashing', 'packingArea'],
  workers: ['protectiveClothing', 'firstAid', 'workerFacilities'],
  waste: ['emptyContainers', 'farmWaste'],
  records: ['deliveryTracing', 'recordKeeping', 'previousFindings'],
} as const satisfies Record<AuditSection, readonly string[]>;

export type QuestionKey = (typeof QUESTION_KEYS)[AuditSection][number];

export interface AuditQuestion {
  questionKey: QuestionKey;
  section: AuditSection;
  /** Counts from 1 through the whole template. */
  number: number;
}

export const AUDIT_SECTIONS = Object.keys(QUESTION_KEYS) as AuditSection[];

export const AUDIT_QUESTIONS: readonly AuditQuestion[] = AUDIT_SECTIONS.flatMap((section) =>
  QUESTION_KEYS[section].map((questionKey) => ({ questionKey, section })),
).map((question, index) => ({ ...question, number: index + 1 }));
