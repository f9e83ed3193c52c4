import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';

import { ListRow } from './ListRow';
import type { Action } from './option';
import { Sheet, type SheetStateProps } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

export interface SheetAction extends Required<Action> {
  description?: string;
  tone?: Tone;
}

export interface ActionSheetProps extends SheetStateProps {
  title: string;
  /** A `false` entry is left out. */
  actions: readonly (SheetAction | false)[];
}

export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps): ReactNode {
  const { closeAndRun, onHidden } = useDeferredAction(onClose);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} onHidden={onHidden} title={title}>
      <View>
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                variant="plain"
                icon={action.icon}
                tone={action.tone}
                title={action.label}
                subtitle={action.description}
                onPress={() => closeAndRun(action.onPress)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
