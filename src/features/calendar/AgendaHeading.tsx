import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/common';
import { useOwnerAction } from '@/components/records';
import { getIsoWeekday } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import type { CalendarDate } from '@/types/records';

export function AgendaHeading({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatShortWeekday } = useFormatters();
  const navigation = useAppNavigation();
  const today = useToday();
  const rulesAction = useOwnerAction({
    label: t('tasks.rules.title'),
    onPress: () => navigation.navigate('TaskRules'),
  });
  const dayName = date === today ? t('dates.today') : formatShortWeekday(getIsoWeekday(date));
  return (
    <View className="-mb-3 -mt-1">
      <Section title={`${dayName}, ${formatDate(date)}`} action={rulesAction} />
    </View>
  );
}
