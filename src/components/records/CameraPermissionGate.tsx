import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/hooks/usePermission';

import {
  Button,
  EmptyState,
  ListRow,
  ScreenContent,
  ScreenFooter,
  Skeleton,
  type Action,
} from '../common';

/** Explains the camera before the system asks for it. `alternative` does the job without it. */
export function CameraPermissionGate({
  alternative,
  children,
}: PropsWithChildren<{ alternative: Action }>): ReactNode {
  const { t } = useTranslation();
  const { state, requestAccess } = usePermission('camera');
  if (state === undefined) return <Skeleton />;
  if (state === 'granted') return children;

  const step = state === 'undetermined' ? 'ask' : 'denied';
  return (
    <>
      <ScreenContent>
        <EmptyState
          isCompact
          scene="camera"
          title={t(`photos.permission.${step}Title`)}
          message={t(`photos.permission.${step}Message`)}
        />
        <ListRow
          icon="camera"
          title={t('photos.permission.photosTitle')}
          subtitle={t('photos.permission.photosMessage')}
        />
        <ListRow
          icon="qrcode-scan"
          tone="info"
          title={t('photos.permission.scanTitle')}
          subtitle={t('photos.permission.scanMessage')}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t(state === 'blocked' ? 'common.openPhoneSettings' : 'photos.permission.allow')}
          onPress={requestAccess}
        />
        <Button variant="secondary" {...alternative} />
      </ScreenFooter>
    </>
  );
}
