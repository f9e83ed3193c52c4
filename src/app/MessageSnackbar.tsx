import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text } from '@/components/common';
import type { SnackbarAction } from '@/hooks/useFeedback';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

export interface MessageSnackbarProps {
  text: string;
  actions: SnackbarAction[];
}

export function MessageSnackbar({ text, actions }: MessageSnackbarProps): ReactNode {
  const [isVisible, setIsVisible] = useState(true);
  const hasActions = actions.length > 0;
  function runAction(action: SnackbarAction): void {
    setIsVisible(false);
    action.onPress();
  }

  return (
    // A message without actions lets taps through to the screen beneath it.
    <View
      pointerEvents={hasActions && isVisible ? 'box-none' : 'none'}
      className="absolute inset-0"
    >
      <Snackbar
        visible={isVisible}
        onDismiss={() => setIsVisible(false)}
        duration={hasActions ? 7000 : 2500}
        wrapperStyle={{ bottom: BOTTOM_OFFSET }}
        style={{ borderRadius: 16 }}
      >
        <View className="-my-3.5 flex-row flex-wrap items-center justify-end gap-x-4">
          <Text color="onButton" className="shrink grow py-3.5">
            {text}
          </Text>
          {actions.map((action) => (
            <Pressable
              key={action.label}
              role="button"
              onPress={() => runAction(action)}
              className="min-h-12 min-w-12 shrink items-center justify-center active:opacity-60"
            >
              <Text variant="strong" color="inversePrimary">
                {action.label}
              </Text>
            </Pressable>
          ))}
        </View>
      </Snackbar>
    </View>
  );
}
