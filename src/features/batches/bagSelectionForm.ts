import {
  createFieldRule,
  FieldError,
  parseNumberField,
  readTypedNumber,
  type FieldRuleMap,
  type FieldRules,
} from '@/components/forms';
import type { BagSelection } from '@/db/queries/bagSelection';
import { MAX_PLANTS_PER_BAG } from '@/domain/batches';
import type { Translate } from '@/i18n';

/** `bags` is a fixed selection from the bag grid. */
type BagScope = 'tunnel' | 'rows' | 'range' | 'bags';

type SelectionFields<NumberValue> = {
  scope: BagScope;
  tunnelId: string | null;
  rowIds: string[];
  bagIds: string[];
  firstPosition: NumberValue;
  lastPosition: NumberValue;
};

/** The fields that every form which fills bags has. */
export type BagSelectionValues = SelectionFields<string> & { plantsPerBag: string };
export type BagSelectionOutput = SelectionFields<number | null> & { plantsPerBag: number };

export function createBagSelectionValues(
  tunnelId: string | null,
  bagIds?: string[],
): BagSelectionValues {
  return {
    scope: bagIds ? 'bags' : 'tunnel',
    tunnelId,
    rowIds: [],
    bagIds: bagIds ?? [],
    firstPosition: '1',
    lastPosition: '',
    plantsPerBag: '1',
  };
}

/** Only the fields that `values.scope` shows are checked. */
export function buildBagSelectionRules(
  t: Translate,
  rules: FieldRules,
  { scope, firstPosition }: BagSelectionValues,
): FieldRuleMap<BagSelectionOutput> {
  function parseRowIds(rowIds: string[]): string[] {
    if ((scope === 'rows' || scope === 'range') && rowIds.length === 0)
      throw new FieldError(t('batches.selection.chooseRow'));
    return rowIds;
  }

  function parsePosition(input: string): number | null {
    if (scope !== 'range') return null;
    const position = parseNumberField(t, input, { isPositive: true });
    if (position === null) throw new FieldError(t('validation.required'));
    if (position < (readTypedNumber(t, firstPosition) ?? 1))
      throw new FieldError(t('batches.selection.reversedRange'));
    return position;
  }

  return {
    scope: rules.anyValue(),
    tunnelId: scope === 'bags' ? rules.anyValue() : rules.requiredChoice(),
    rowIds: createFieldRule(parseRowIds),
    bagIds: rules.anyValue(),
    firstPosition: createFieldRule(parsePosition),
    lastPosition: createFieldRule(parsePosition),
    plantsPerBag: rules.requiredNumber({ isPositive: true, max: MAX_PLANTS_PER_BAG }),
  };
}

/** Incomplete fields select no bag. */
export function toBagSelection(fields: SelectionFields<number | null>): BagSelection {
  const { scope, tunnelId, rowIds, bagIds, firstPosition, lastPosition } = fields;
  if (scope === 'tunnel' && tunnelId) return { tunnelId };
  if (scope === 'rows') return { rowIds };
  if (scope === 'range' && firstPosition && lastPosition)
    return { rowIds, positions: [firstPosition, lastPosition] };
  return { bagIds };
}
