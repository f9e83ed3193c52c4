import {
  readTypedNumber,
  type FieldRuleMap,
  type FieldRules,
  type ValidatedForm,
} from '@/components/forms';
import type { HarvestDefaults } from '@/db/queries/harvestDefaults';
import type { Picking } from '@/db/queries/harvests';
import { toTimeOfDay, type TimeOfDay } from '@/domain/dates';
import { GRADES, MAX_LINE_KG, MAX_PRICE_PER_KG, type HarvestLine } from '@/domain/harvests';
import { toInputText } from '@/domain/numbers';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import { CENTS_PER_UNIT, GRAMS_PER_KG } from '@/domain/units';
import type { Translate } from '@/i18n';
import type { CalendarDate, Grade } from '@/types/records';

const WEIGHT_OPTIONS = { scale: GRAMS_PER_KG, max: MAX_LINE_KG };
const PRICE_OPTIONS = { scale: CENTS_PER_UNIT, max: MAX_PRICE_PER_KG };

/** `Amount` is the typed text in the form's values, and the stored integer in its output. */
interface LineFields<Amount> {
  grade: Grade;
  marketable: Amount;
  waste: Amount;
  price: Amount;
}

export interface HarvestValues {
  batchId: string | null;
  tunnelId: string | null;
  buyerId: string | null;
  date: CalendarDate;
  time: TimeOfDay | null;
  photos: PhotoChanges;
  /** One per grade. */
  lines: LineFields<string>[];
}

export interface HarvestOutput extends Omit<HarvestValues, 'batchId' | 'lines'> {
  batchId: string;
  lines: LineFields<number | null>[];
}

export type HarvestForm = ValidatedForm<HarvestValues, HarvestOutput>;

export function buildHarvestRules(rules: FieldRules): FieldRuleMap<HarvestOutput> {
  return {
    batchId: rules.requiredChoice(),
    tunnelId: rules.anyValue(),
    buyerId: rules.anyValue(),
    date: rules.logDate(),
    time: rules.anyValue(),
    photos: rules.anyValue(),
    lines: rules.listOf({
      grade: rules.anyValue<Grade>(),
      marketable: rules.optionalNumber(WEIGHT_OPTIONS),
      waste: rules.optionalNumber(WEIGHT_OPTIONS),
      price: rules.optionalNumber(PRICE_OPTIONS),
    }),
  };
}

function toLineValues(lines: readonly Partial<HarvestLine>[]): LineFields<string>[] {
  return GRADES.map((grade) => {
    const line = lines.find((candidate) => candidate.grade === grade);
    return {
      grade,
      marketable: toInputText(line?.marketableGrams || null, GRAMS_PER_KG),
      waste: toInputText(line?.wasteGrams || null, GRAMS_PER_KG),
      price: toInputText(line?.pricePerKgCents, CENTS_PER_UNIT),
    };
  });
}

/** Worker mode hides the prices, so it prefills none. */
export function toNewValues(
  { lines, ...ids }: HarvestDefaults,
  date: CalendarDate,
  isWorkerMode: boolean,
): HarvestValues {
  return {
    ...ids,
    date,
    time: null,
    photos: NO_PHOTO_CHANGES,
    lines: toLineValues(isWorkerMode ? [] : lines),
  };
}

/** The stored prices are always among the values, so that an edit in worker mode keeps them. */
export function toEditValues({
  batchId,
  tunnelId,
  buyerId,
  date,
  pickedAt,
  lines,
}: Picking): HarvestValues {
  const time = pickedAt === null ? null : toTimeOfDay(pickedAt);
  return {
    batchId,
    tunnelId,
    buyerId,
    date,
    time,
    photos: NO_PHOTO_CHANGES,
    lines: toLineValues(lines),
  };
}

export function toHarvestLine({
  grade,
  marketable,
  waste,
  price,
}: LineFields<number | null>): HarvestLine {
  return {
    grade,
    marketableGrams: marketable ?? 0,
    wasteGrams: waste ?? 0,
    pricePerKgCents: price,
  };
}

/** Reads a line for the live totals. Invalid text counts as blank until validation reports it. */
export function parseDraftLine(
  t: Translate,
  { grade, marketable, waste, price }: LineFields<string>,
): HarvestLine {
  return toHarvestLine({
    grade,
    marketable: readTypedNumber(t, marketable, WEIGHT_OPTIONS),
    waste: readTypedNumber(t, waste, WEIGHT_OPTIONS),
    price: readTypedNumber(t, price, PRICE_OPTIONS),
  });
}
