import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { useTargetName } from '@/components/records';
import type { ScanResult } from '@/db/queries/scanResults';
import type { Bag } from '@/db/schema';
import { SafetyBanners } from '@/features/safety';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsWorkerMode } from '@/hooks/useStore';
import type { Target } from '@/types/records';

/** Worker mode has no tunnel screen, so the label shows whether the tunnel may be entered. */
function TunnelMessage({ tunnelId }: { tunnelId: string }): ReactNode {
  const { t } = useTranslation();
  const target: Target = { targetType: 'tunnel', targetId: tunnelId };
  const tunnelName = useTargetName(target) ?? t('common.tunnel');
  return (
    <>
      <Banner tone="info" icon="greenhouse" title={tunnelName} message={t('labels.scan.scanBag')} />
      <SafetyBanners target={target} />
    </>
  );
}

function EmptyBagMessage({ bag }: { bag: Bag }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  const openBag = (): void =>
    navigation.navigate('BagGrid', { tunnelId: bag.tunnelId, bagId: bag.id });
  return (
    <Banner
      tone="info"
      icon="sack"
      title={t('labels.scan.emptyBag.title', { code: bag.code })}
      message={t('labels.scan.emptyBag.message')}
      onPress={isWorkerMode ? undefined : openBag}
    />
  );
}

/** Explains a scan that opened nothing. */
export function ScanMessage({ result }: { result: ScanResult }): ReactNode {
  const { t } = useTranslation();
  switch (result.status) {
    case 'plant':
    case 'sharedBag':
      return null;
    case 'tunnel':
    case 'row':
      return <TunnelMessage tunnelId={result.tunnelId} />;
    case 'emptyBag':
      return <EmptyBagMessage bag={result.bag} />;
    default:
      return (
        <Banner
          tone="warning"
          icon="qrcode-remove"
          title={t(`labels.scan.${result.status}.title`)}
          message={t(`labels.scan.${result.status}.message`)}
        />
      );
  }
}
