import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, Screen, ScreenContent, Section } from '@/components/common';
import { countRegisterLines } from '@/db/queries/registers';
import { REGISTER_TYPES } from '@/domain/registers';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { RegisterType } from '@/types/features/registers';

import { REGISTER_APPEARANCE } from './appearance';
import { DEFAULT_PRESET, useDefaultFilter } from './useDefaultFilter';

function RegisterRow({ type }: { type: RegisterType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: lineCount } = useDatabaseQuery(countRegisterLines, type, useDefaultFilter());
  return (
    <ListRow
      {...REGISTER_APPEARANCE[type]}
      title={t(`registers.types.${type}.title`)}
      subtitle={t(`registers.types.${type}.description`)}
      value={lineCount === undefined ? undefined : t('registers.lineCount', { count: lineCount })}
      valueColor="primary"
      onPress={() => navigation.navigate('RegisterLines', { type })}
    />
  );
}

export function RegistersScreen({ navigation }: ScreenProps<'Registers'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('registers.title')}>
      <ScreenContent>
        <Banner
          icon="source-branch"
          tone="accent"
          title={t('registers.findTrace.title')}
          message={t('registers.findTrace.message')}
          onPress={() => navigation.navigate('Search')}
        />
        <Section title={t(`dates.ranges.${DEFAULT_PRESET}`)}>
          {REGISTER_TYPES.map((type) => (
            <RegisterRow key={type} type={type} />
          ))}
        </Section>
      </ScreenContent>
    </Screen>
  );
}
