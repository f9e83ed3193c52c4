import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, QueryScreen, Screen, SegmentedControl } from '@/components/common';
import { getTunnelLayout, type TunnelLayout } from '@/db/queries/bagGrid';
import type { GridBag, GridRow } from '@/domain/bagGrid';
import { NoEntryBadge } from '@/features/safety';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTheme } from '@/hooks/useTheme';
import { formatTunnelName } from '@/i18n/formatters';
import type { RouteParams } from '@/types/routes';

import { BagGrid } from './BagGrid';
import { COLOR_FIELDS, listAppearances, type ColorField } from './gridColoring';
import { GridLegend } from './GridLegend';
import { SelectionBar } from './SelectionBar';
import { SelectSheet } from './SelectSheet';
import { useBagSelection } from './useBagSelection';

function listRequestedBags(rows: GridRow[], { rowId, bagId }: RouteParams['BagGrid']): GridBag[] {
  return rows.flatMap((row) =>
    row.bags.filter((bag) => (bagId ? bag.id === bagId : row.id === rowId)),
  );
}

function TunnelGrid({
  tunnel,
  rows,
  initialBags,
}: TunnelLayout & { initialBags: GridBag[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectSheet = useDisclosure();
  const [colorField, setColorField] = useState<ColorField>('stage');
  const bags = useMemo(() => rows.flatMap((row) => row.bags), [rows]);
  const selection = useBagSelection(bags, initialBags);
  const coloring = useMemo(
    () => ({
      field: colorField,
      appearances: listAppearances(t, colors, colorField, tunnel.batches),
    }),
    [t, colors, colorField, tunnel.batches],
  );

  return (
    <Screen
      title={formatTunnelName(tunnel)}
      actions={[
        {
          icon: 'checkbox-multiple-marked-outline',
          label: t('farm.select.title'),
          onPress: selectSheet.onOpen,
        },
      ]}
    >
      <View className="gap-2.5 px-4">
        <SegmentedControl
          label={t('farm.grid.colorBy')}
          options={COLOR_FIELDS.map((value) => ({ value, label: t(`farm.grid.fields.${value}`) }))}
          value={colorField}
          onChange={setColorField}
        />
        <View className="items-center gap-1.5">
          <NoEntryBadge target={{ targetType: 'tunnel', targetId: tunnel.id }} />
          <GridLegend coloring={coloring} bags={bags} />
        </View>
      </View>
      <BagGrid
        tunnelCode={tunnel.code}
        rows={rows}
        coloring={coloring}
        selection={selection}
        initialBag={initialBags[0]}
      />
      <SelectionBar tunnel={tunnel} bags={bags} selection={selection} />
      <SelectSheet
        {...selectSheet}
        tunnel={tunnel}
        bags={bags}
        onSelect={selection.replaceSelection}
      />
    </Screen>
  );
}

export function BagGridScreen({
  route: { params },
  navigation,
}: ScreenProps<'BagGrid'>): ReactNode {
  const { t } = useTranslation();
  const { tunnelId } = params;
  const layoutQuery = useDatabaseQuery(getTunnelLayout, tunnelId);
  return (
    <QueryScreen title={t('common.tunnel')} query={layoutQuery}>
      {({ tunnel, rows }) =>
        tunnel.bagCount > 0 ? (
          <TunnelGrid tunnel={tunnel} rows={rows} initialBags={listRequestedBags(rows, params)} />
        ) : (
          <Screen title={formatTunnelName(tunnel)}>
            <EmptyState
              scene="tunnel"
              title={t('farm.noBags')}
              message={t('farm.rows.empty.message')}
              action={{
                label: t('farm.rows.add'),
                onPress: () => navigation.navigate('AddRows', { tunnelId }),
              }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
