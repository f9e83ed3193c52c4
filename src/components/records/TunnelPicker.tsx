import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listTunnelOptions } from '@/db/queries/pickerOptions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecord } from '@/hooks/useRecord';
import { formatTunnelName } from '@/i18n/formatters';

import { Chip, PickerSheet, type PickerOption } from '../common';
import { useBoundField, type Binding, type BoundField } from '../forms';
import { RecordPicker, type TypedPickerProps } from './RecordPicker';
import { useOwnerAction } from './useOwnerAction';

export function useTunnelOptions(): PickerOption[] {
  const { data: tunnels = [] } = useDatabaseQuery(listTunnelOptions);
  return tunnels.map((tunnel) => ({
    value: tunnel.id,
    label: formatTunnelName(tunnel),
    icon: 'greenhouse',
  }));
}

export function FormTunnelPicker<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TypedPickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const field: BoundField<string | null> = useBoundField({ control, name });
  const selectedTunnel = useRecord('tunnel', field.value);
  return (
    <RecordPicker
      label={t('common.tunnel')}
      {...props}
      {...field}
      options={useTunnelOptions()}
      fallbackLabel={selectedTunnel && formatTunnelName(selectedTunnel)}
      createAction={useOwnerAction({
        label: t('common.addTunnel'),
        onPress: () => navigation.navigate('TunnelForm', { returnsToCaller: true }),
      })}
    />
  );
}

interface TunnelFilterProps {
  /** Null means all tunnels. */
  value: string | null;
  onChange: (tunnelId: string | null) => void;
}

export function TunnelFilter({ value, onChange }: TunnelFilterProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const allTunnels: PickerOption = {
    value: 'all',
    label: t('common.allTunnels'),
    icon: 'view-grid-outline',
    tone: 'neutral',
  };
  const options = [allTunnels, ...useTunnelOptions()];
  const selected = options.find((option) => option.value === value) ?? allTunnels;
  return (
    <>
      <Chip label={selected.label} onPress={sheet.onOpen} />
      <PickerSheet
        {...sheet}
        title={t('common.tunnel')}
        options={options}
        value={selected.value}
        onChange={(id) => onChange(id === allTunnels.value ? null : id)}
      />
    </>
  );
}
