import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryView,
  Screen,
  ScreenContent,
  SegmentedControl,
} from '@/components/common';
import { getLabelSheet, type LabelSelection } from '@/db/queries/labels';
import type { PrintedLabelType } from '@/domain/labels';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { LabelSheetCard } from './LabelSheetCard';
import { PartField, RowsField } from './LabelSheetFields';
import { PrintFooter } from './PrintFooter';

const LABEL_TYPES: readonly PrintedLabelType[] = ['bag', 'row', 'tunnel'];

export function LabelsScreen({ route, navigation }: ScreenProps<'Labels'>): ReactNode {
  const { t } = useTranslation();
  const { tunnelId, bagIds } = route.params;
  const [selection, setSelection] = useState<LabelSelection>({
    tunnelId,
    bagIds,
    type: 'bag',
    rowIds: [],
    partIndex: 0,
  });
  const sheetQuery = useDatabaseQuery(getLabelSheet, selection);
  const changeSelection = (changes: Partial<LabelSelection>): void =>
    setSelection({ ...selection, partIndex: 0, ...changes });

  return (
    <Screen title={t('labels.title')}>
      <QueryView query={sheetQuery}>
        {(sheet) => (
          <>
            <ScreenContent>
              {!bagIds && (
                <SegmentedControl
                  label={t('common.type')}
                  options={LABEL_TYPES.map((value) => ({
                    value,
                    label: t(`labels.types.${value}`),
                  }))}
                  value={selection.type}
                  onChange={(type) => changeSelection({ type })}
                />
              )}
              {sheet.totalCount > 0 ? (
                <LabelSheetCard sheet={sheet} />
              ) : (
                <EmptyState
                  scene="tunnel"
                  title={t('labels.empty.title')}
                  message={t('labels.empty.message')}
                  action={{
                    label: t('labels.empty.action'),
                    onPress: () => navigation.navigate('AddRows', { tunnelId }),
                  }}
                />
              )}
              {!bagIds && selection.type !== 'tunnel' && (
                <RowsField
                  rows={sheet.tunnelRows}
                  rowIds={selection.rowIds}
                  onChange={(rowIds) => changeSelection({ rowIds })}
                />
              )}
              <PartField
                labelCount={sheet.totalCount}
                partIndex={selection.partIndex}
                onChange={(partIndex) => changeSelection({ partIndex })}
              />
            </ScreenContent>
            {sheet.totalCount > 0 && <PrintFooter sheet={sheet} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
