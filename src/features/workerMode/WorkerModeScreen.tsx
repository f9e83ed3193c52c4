import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListRow,
  Screen,
  ScreenContent,
  ScreenFooter,
} from '@/components/common';
import type { ScreenProps } from '@/hooks/useAppNavigation';

const TOPICS = [
  { name: 'shown', icon: 'check', tone: 'primary' },
  { name: 'hidden', icon: 'eye-off-outline', tone: 'warning' },
  { name: 'leaving', icon: 'dialpad', tone: 'accent' },
] as const;

export function WorkerModeScreen({ navigation }: ScreenProps<'WorkerMode'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('workerMode.title')}>
      <ScreenContent>
        <EmptyState isCompact scene="worker" title={t('workerMode.summary')} />
        {TOPICS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`workerMode.topics.${name}.title`)}
            subtitle={t(`workerMode.topics.${name}.message`)}
          />
        ))}
      </ScreenContent>
      <ScreenFooter>
        <Button
          icon="lock-outline"
          label={t('workerMode.choose.title')}
          onPress={() => navigation.navigate('ChoosePin')}
        />
      </ScreenFooter>
    </Screen>
  );
}
