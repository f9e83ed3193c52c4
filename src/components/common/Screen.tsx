import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { CONTENT_PADDING } from '@/theme/layout';

import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export interface ScreenLayoutProps extends PropsWithChildren {
  title: string;
  /** Round buttons at the end of the header. A `false` entry is left out. */
  actions?: readonly (IconButtonProps | false)[];
  /** A tab has a large title and no back button, and the tab bar takes its bottom inset. */
  isTab?: boolean;
}

export function Screen({
  title,
  actions = [],
  isTab = false,
  children,
}: ScreenLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
        {!isTab && (
          <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <Text
          role="heading"
          // The header does not scroll, so a very long name must leave room for the screen.
          numberOfLines={3}
          variant={isTab ? 'title' : 'heading'}
          className={`flex-1 ${isTab ? '' : 'text-center'}`}
        >
          {title}
        </Text>
        <View className="min-w-12 flex-row gap-2">
          {actions.map((action) => action && <IconButton key={action.icon} {...action} />)}
        </View>
      </View>
      {children}
    </View>
  );
}

/** The scrolling body of a screen that is not a long list. */
export function ScreenContent({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...CONTENT_PADDING, gap: 12 }}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main button below its content. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  return <View className="gap-2 border-t border-border bg-background px-4 py-3">{children}</View>;
}
