import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

const ANIMATION_MS = 180;

export interface SheetStateProps {
  isOpen: boolean;
  onClose: () => void;
}

export interface SheetProps extends SheetStateProps, PropsWithChildren {
  title: string;
  /** False when `children` show the title themselves. */
  hasHeader?: boolean;
  /** False when `children` contain a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Called after the closing animation. iOS cannot open another modal before that. */
  onHidden?: () => void;
}

/** A bottom sheet. Its children are mounted only while it shows. */
export function Sheet({
  isOpen,
  onClose,
  onHidden,
  title,
  hasHeader = true,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
      >
        <ThemeScope className="shrink">
          <View className="shrink rounded-t-3xl bg-card" style={{ paddingBottom: insets.bottom }}>
            <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-border" />
            {hasHeader && (
              <View className="flex-row items-center gap-2 pl-4 pr-2">
                <Text role="heading" variant="heading" className="flex-1 py-2">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            )}
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-4 pb-4 pt-1"
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </View>
        </ThemeScope>
      </KeyboardAvoidingView>
    </Modal>
  );
}
