import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

export interface FullScreenModalProps extends PropsWithChildren {
  title: string;
  action?: IconButtonProps;
  onClose: () => void;
}

/** Covers the screen while it is mounted, and leaves the form beneath it as it is. */
export function FullScreenModal({
  title,
  action,
  onClose,
  children,
}: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <ThemeScope className="flex-1">
        <View
          className="flex-1 bg-background"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 px-4 py-2">
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <Text role="heading" variant="heading" className="flex-1 text-center">
              {title}
            </Text>
            <View className="w-12">{action && <IconButton {...action} />}</View>
          </View>
          {children}
        </View>
      </ThemeScope>
    </Modal>
  );
}
