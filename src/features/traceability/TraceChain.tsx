import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Icon,
  IconCircle,
  OptionalPressable,
  Text,
  type IconName,
} from '@/components/common';
import type { Trace } from '@/db/queries/traces';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { listTraceSteps, type TraceStep } from '@/reports/traceSteps';
import type { Tone } from '@/theme/colors';

const STEP_APPEARANCE: Record<TraceStep['name'], { icon: IconName; tone: Tone }> = {
  seed: { icon: 'seed', tone: 'primary' },
  tunnel: { icon: 'greenhouse', tone: 'primary' },
  applications: { icon: 'spray', tone: 'error' },
  picking: { icon: 'basket', tone: 'warning' },
  buyer: { icon: 'storefront', tone: 'accent' },
};

function useStepLinks({
  batch,
  picking,
  buyer,
}: Trace): Partial<Record<TraceStep['name'], () => void>> {
  const navigation = useAppNavigation();
  return {
    seed:
      batch && !batch.deleted
        ? () => navigation.navigate('Batch', { batchId: batch.id })
        : undefined,
    picking: () => navigation.navigate('Harvest', { pickingId: picking.pickingId }),
    buyer: buyer ? () => navigation.navigate('Buyer', { buyerId: buyer.id }) : undefined,
  };
}

export function TraceChain({ trace }: { trace: Trace }): ReactNode {
  const { t } = useTranslation();
  const steps = listTraceSteps({ t, formatters: useFormatters() }, trace);
  const links = useStepLinks(trace);
  return (
    <Card className="px-3.5 pt-3.5">
      {steps.map(({ name, title, details }, index) => (
        <OptionalPressable key={name} onPress={links[name]} className="flex-row gap-3">
          <View className="items-center">
            <IconCircle {...STEP_APPEARANCE[name]} size={40} />
            {index < steps.length - 1 && <View className="w-0.5 flex-1 bg-border" />}
          </View>
          <View className="flex-1 pb-3.5">
            <Text variant="small" color="muted">
              {t(`traceability.steps.${name}`)}
            </Text>
            <Text variant="strong">{title}</Text>
            {details.some(Boolean) && (
              <Text variant="caption" color="muted">
                {details.filter(Boolean).join('\n')}
              </Text>
            )}
          </View>
          {links[name] && (
            <View className="pt-2.5">
              <Icon name="chevron-right" color="muted" />
            </View>
          )}
        </OptionalPressable>
      ))}
    </Card>
  );
}
