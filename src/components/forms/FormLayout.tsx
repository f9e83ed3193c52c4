import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_PADDING, GUTTER } from '@/theme/layout';

import { ScreenFooter } from '../common';

/** Scrolls the focused field into view, and keeps `footer` above the keyboard. */
export function FormLayout({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        bottomOffset={footerHeight + 2 * GUTTER}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_PADDING}
      >
        <View className="gap-3.5">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
