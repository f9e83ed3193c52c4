import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common';
import { enforcePhi } from '@/db/commands/phiOverrides';
import {
  findPhiViolation,
  listPhiViolations,
  type PhiViolation,
} from '@/db/queries/safetyViolations';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { CheckFailedBanner } from './CheckFailedBanner';
import { OverrideReasonBanner } from './OverrideReasonBanner';
import { PhiWarningSheet } from './PhiWarningSheet';
import { WarningStack } from './WarningStack';

function MissingReasonBanner({ violation }: { violation: PhiViolation }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatKilograms } = useFormatters();
  const navigation = useAppNavigation();
  const runCommand = useCommand();
  const sheet = useDisclosure();
  const { pickingId, batchName, buyerName, date, marketableGrams, windows } = violation;
  const summary = joinParts(
    batchName,
    formatKilograms(marketableGrams),
    formatDate(date),
    buyerName ? t('safety.violation.soldTo', { buyerName }) : t('safety.violation.noBuyer'),
  );
  const saveReason = (reason: string): Promise<void> =>
    runCommand((transaction) => enforcePhi(transaction, pickingId, reason), {
      message: t('common.saved'),
    });

  return (
    <View>
      <Banner
        icon="alert-octagon"
        tone="error"
        title={t('safety.violation.title')}
        message={summary}
        onPress={sheet.onOpen}
      />
      <PhiWarningSheet
        {...sheet}
        windows={windows}
        date={date}
        savedHarvest={{ summary, onEdit: () => navigation.navigate('HarvestForm', { pickingId }) }}
        onOverride={saveReason}
      />
    </View>
  );
}

/** Every harvest inside a PHI, until it has a reason. */
export function PhiViolationBanners(): ReactNode {
  const { data: violations = [], isError, refetch } = useDatabaseQuery(listPhiViolations);
  if (isError) return <CheckFailedBanner onRetry={refetch} />;
  return (
    <WarningStack>
      {violations
        .filter((violation) => violation.needsReason)
        .map((violation) => (
          <MissingReasonBanner key={violation.pickingId} violation={violation} />
        ))}
    </WarningStack>
  );
}

/** For a picking inside a PHI, shows its override reasons or asks for one. */
export function PhiViolationNotice({ pickingId }: { pickingId: string }): ReactNode {
  const { data: violation, isError, refetch } = useDatabaseQuery(findPhiViolation, pickingId);
  if (isError) return <CheckFailedBanner onRetry={refetch} />;
  if (!violation) return null;
  if (violation.needsReason) return <MissingReasonBanner violation={violation} />;
  return violation.reasons.map((reason, index) => (
    <OverrideReasonBanner key={index} pickingId={pickingId} reason={reason} />
  ));
}
