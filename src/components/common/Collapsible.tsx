import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';

export interface CollapsibleProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Opens the section, as when a field in it has a value or an error. */
  shouldOpen?: boolean;
}

/** Folds the optional part of a form away. */
export function Collapsible({
  title,
  subtitle,
  icon = 'tune-variant',
  shouldOpen = false,
  children,
}: CollapsibleProps): ReactNode {
  const [isOpen, setIsOpen] = useState(shouldOpen);
  const [previousShouldOpen, setPreviousShouldOpen] = useState(shouldOpen);
  if (shouldOpen !== previousShouldOpen) {
    setPreviousShouldOpen(shouldOpen);
    if (shouldOpen) setIsOpen(true);
  }

  return (
    <Card className="">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center gap-3 px-3.5 py-3 active:opacity-70"
      >
        <IconCircle icon={icon} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {isOpen && <View className="gap-3 px-3.5 pb-3.5">{children}</View>}
    </Card>
  );
}
