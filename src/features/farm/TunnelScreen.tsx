import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ItemList,
  QueryScreen,
  Screen,
  ScreenFooter,
  Section,
} from '@/components/common';
import { Slot } from '@/components/extensions';
import { PhotoGallery, StageLegend } from '@/components/records';
import { getTunnelLayout, type TunnelLayout } from '@/db/queries/bagGrid';
import type { GridRow } from '@/domain/bagGrid';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatTunnelName } from '@/i18n/formatters';

import { RowActionSheet } from './RowActionSheet';
import { RowCard } from './RowCard';
import { TunnelOverview } from './TunnelOverview';

function TunnelDetail({ tunnel, rows }: TunnelLayout): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rowSheet = useDisclosure();
  const [sheetRow, setSheetRow] = useState<GridRow>();
  const tunnelId = tunnel.id;
  const addRowsAction = {
    label: t('farm.rows.add'),
    onPress: () => navigation.navigate('AddRows', { tunnelId }),
  };

  function openRowSheet(row: GridRow): void {
    setSheetRow(row);
    rowSheet.onOpen();
  }

  return (
    <Screen
      title={formatTunnelName(tunnel)}
      actions={[
        !tunnel.deleted && {
          icon: 'pencil-outline',
          label: t('farm.tunnel.edit'),
          onPress: () => navigation.navigate('TunnelForm', { tunnelId }),
        },
      ]}
    >
      <ItemList
        items={rows}
        getKey={(row) => row.id}
        header={
          <>
            <TunnelOverview tunnel={tunnel} />
            {rows.length > 0 && (
              <Section title={t('farm.rows.title')} action={!tunnel.deleted && addRowsAction}>
                <StageLegend stageCounts={tunnel.stageCounts} />
              </Section>
            )}
          </>
        }
        empty={
          <EmptyState
            isCompact
            scene="tunnel"
            title={t('farm.rows.empty.title')}
            message={t('farm.rows.empty.message')}
            action={addRowsAction}
          />
        }
        renderItem={(row) => (
          <RowCard
            row={row}
            tunnelCode={tunnel.code}
            onPress={() =>
              row.bags.length > 0
                ? navigation.navigate('BagGrid', { tunnelId, rowId: row.id })
                : navigation.navigate('AddBags', { rowId: row.id })
            }
            onOpenActions={() => openRowSheet(row)}
          />
        )}
        footer={
          <>
            <Slot name="tunnelSections" tunnelId={tunnelId} />
            <PhotoGallery ownerType="tunnel" ownerId={tunnelId} />
          </>
        }
      />
      {tunnel.bagCount > 0 && (
        <ScreenFooter>
          <Button
            icon="view-grid-outline"
            label={t('farm.tunnel.openGrid')}
            onPress={() => navigation.navigate('BagGrid', { tunnelId })}
          />
        </ScreenFooter>
      )}
      {sheetRow && <RowActionSheet {...rowSheet} row={sheetRow} tunnelId={tunnelId} />}
    </Screen>
  );
}

export function TunnelScreen({ route }: ScreenProps<'Tunnel'>): ReactNode {
  const { t } = useTranslation();
  const layoutQuery = useDatabaseQuery(getTunnelLayout, route.params.tunnelId);
  return (
    <QueryScreen title={t('common.tunnel')} query={layoutQuery}>
      {(layout) => <TunnelDetail {...layout} />}
    </QueryScreen>
  );
}
