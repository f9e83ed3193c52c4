import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenFooter, Text, TextButton } from '@/components/common';
import type { Tunnel } from '@/db/schema';
import { listBagsBetween, listLivingPlants, type GridBag } from '@/domain/bagGrid';
import { formatBagCode } from '@/domain/codes';
import type { Translate } from '@/i18n';

import { BagContents } from './BagContents';
import { SelectionActions } from './SelectionActions';
import type { BagSelection } from './useBagSelection';

interface SelectionBarProps {
  tunnel: Tunnel;
  bags: GridBag[];
  selection: BagSelection;
}

/** "T1-R3-B07", "80 plants in row 3" or "12 bags" */
function describeSelection(
  t: Translate,
  tunnelCode: string,
  bags: [GridBag, ...GridBag[]],
): string {
  const { rowIndex, position } = bags[0];
  if (bags.length === 1) return formatBagCode(tunnelCode, rowIndex, position);
  const count = listLivingPlants(bags).length;
  if (count === 0) return t('common.bagCount', { count: bags.length });
  return bags.every((bag) => bag.rowIndex === rowIndex)
    ? t('farm.select.plantsInRow', { count, index: rowIndex })
    : t('common.plantCount', { count });
}

export function SelectionBar({ tunnel, bags, selection }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const { selectedBags, replaceSelection } = selection;
  const [firstBag, ...otherBags] = selectedBags;
  if (!firstBag) {
    return (
      <ScreenFooter>
        <Text variant="caption" color="muted" className="text-center">
          {t('farm.select.hint')}
        </Text>
      </ScreenFooter>
    );
  }

  const clearSelection = (): void => replaceSelection([]);
  const rangeEnd = otherBags.length === 1 ? otherBags[0] : undefined;
  const range = rangeEnd ? listBagsBetween(bags, firstBag, rangeEnd) : [];
  return (
    <View className="-mx-px rounded-t-3xl border border-b-0 border-border bg-card px-4 pb-3 pt-1">
      <View className="flex-row items-center gap-3">
        <Text aria-live="polite" variant="heading" className="flex-1">
          {describeSelection(t, tunnel.code, [firstBag, ...otherBags])}
        </Text>
        <TextButton
          label={t('farm.select.clear')}
          onPress={clearSelection}
          className="justify-end"
        />
      </View>
      {otherBags.length === 0 && <BagContents bag={firstBag} />}
      {range.length > selectedBags.length && (
        <TextButton
          icon="select-drag"
          label={t('farm.select.range', { count: range.length })}
          onPress={() => replaceSelection(range)}
        />
      )}
      <SelectionActions tunnelId={tunnel.id} bags={selectedBags} onDone={clearSelection} />
    </View>
  );
}
