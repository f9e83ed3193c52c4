import type { IconName } from '@/components/common';
import { HEALTH_APPEARANCE, STAGE_ICONS } from '@/components/records';
import type { TunnelBatch } from '@/db/queries/tunnels';
import { getBagState, type GridBag } from '@/domain/bagGrid';
import { groupBy } from '@/domain/collections';
import { HEALTH_STATES, STAGES } from '@/domain/plants';
import type { Translate } from '@/i18n';
import { SERIES_COLORS, STAGE_COLORS, TONES, type Colors } from '@/theme/colors';
import { mixColors } from '@/theme/mixColors';

/** The plant fields by which the grid can be coloured. */
export const COLOR_FIELDS = ['stage', 'health', 'batchId'] as const;

export type ColorField = (typeof COLOR_FIELDS)[number];

export interface CellAppearance {
  key: string;
  label: string;
  icon: IconName;
  color: string;
  backgroundColor: string;
}

/** The appearance of each value of `field`, in legend order. */
export interface GridColoring {
  field: ColorField;
  appearances: CellAppearance[];
}

const BATCH_ICONS: IconName[] = [
  'circle',
  'triangle',
  'square',
  'star',
  'rhombus',
  'heart',
  'hexagon',
];
const ICON_TEXT_RATIO = 0.38;
const CELL_BACKGROUND_RATIO = 0.78;

function tintCell(
  colors: Colors,
  color: string,
): Pick<CellAppearance, 'color' | 'backgroundColor'> {
  return {
    color: mixColors(color, colors.text, ICON_TEXT_RATIO),
    backgroundColor: mixColors(color, colors.background, CELL_BACKGROUND_RATIO),
  };
}

export function listAppearances(
  t: Translate,
  colors: Colors,
  field: ColorField,
  batches: TunnelBatch[],
): CellAppearance[] {
  switch (field) {
    case 'stage':
      return STAGES.map((stage) => ({
        key: stage,
        label: t(`common.stages.${stage}`),
        icon: STAGE_ICONS[stage],
        ...tintCell(colors, STAGE_COLORS[stage]),
      }));
    case 'health':
      return HEALTH_STATES.map((health) => {
        const { icon, tone } = HEALTH_APPEARANCE[health];
        return {
          key: health,
          label: t(`common.health.${health}`),
          icon,
          color: colors[TONES[tone].foreground],
          backgroundColor: colors[TONES[tone].background],
        };
      });
    case 'batchId':
      return batches.map((batch, index) => ({
        key: batch.id,
        label: batch.name ?? t('common.batch'),
        icon: BATCH_ICONS[index % BATCH_ICONS.length] ?? 'circle',
        ...tintCell(colors, colors[SERIES_COLORS[index % SERIES_COLORS.length] ?? 'primary']),
      }));
  }
}

/** Returns undefined for an empty bag. Only the health colouring shows where a plant died. */
export function findBagAppearance(
  { field, appearances }: GridColoring,
  bag: GridBag,
): CellAppearance | undefined {
  const state = (field === 'health' && bag.deadPlant) || getBagState(bag);
  return appearances.find(({ key }) => key === state?.[field]);
}

/** Lists the appearances that occur among the plants of `bags`. */
export function listLegendEntries(
  { field, appearances }: GridColoring,
  bags: GridBag[],
): (CellAppearance & { plantCount: number })[] {
  const plants = bags.flatMap((bag) => (field === 'health' && bag.deadPlant) || bag.livingPlants);
  const plantsByKey = groupBy(plants, (plant) => plant[field]);
  return appearances
    .map((appearance) => ({
      ...appearance,
      plantCount: plantsByKey.get(appearance.key)?.length ?? 0,
    }))
    .filter(({ plantCount }) => plantCount > 0);
}
