import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import type { Action } from './option';
import { Text } from './Text';
import { SceneDrawing, type SceneName } from '../drawings/SceneDrawing';

export interface EmptyStateProps extends PropsWithChildren {
  scene: SceneName;
  title: string;
  message?: string;
  /** Its icon defaults to a plus. */
  action?: Action;
  /** For use inside a card or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  scene,
  title,
  message,
  action,
  isCompact,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className={`items-center gap-2 px-2 ${isCompact ? 'py-3' : 'py-10'}`}>
      <SceneDrawing name={scene} size={isCompact ? 104 : 184} />
      <Text role="heading" variant="heading" className="mt-2 w-full text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" className="w-full text-center">
          {message}
        </Text>
      )}
      {action && <Button icon="plus" {...action} className="mt-3 max-w-full" />}
      {children}
    </View>
  );
}

export function NoMatchState({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene="search"
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
      isCompact={isCompact}
    />
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene="error"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
