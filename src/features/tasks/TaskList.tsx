import type { ReactNode } from 'react';

import { ItemList, type ItemListProps } from '@/components/common';
import type { TaskCard } from '@/db/queries/taskCards';

import { TaskRow, type TaskRowProps } from './TaskRow';
import { TaskSheet, useTaskSheet } from './TaskSheet';

export interface TaskListProps extends Pick<
  ItemListProps<TaskCard>,
  'header' | 'footer' | 'empty' | 'onEndReached'
> {
  cards: readonly TaskCard[];
  rowVariant?: TaskRowProps['variant'];
}

/** A virtualized list of tasks, each of which opens its sheet. */
export function TaskList({ cards, rowVariant, ...listProps }: TaskListProps): ReactNode {
  const sheet = useTaskSheet();
  return (
    <>
      <ItemList
        {...listProps}
        items={cards}
        getKey={(card) => card.id}
        renderItem={(card) => <TaskRow card={card} variant={rowVariant} onPress={sheet.openCard} />}
      />
      <TaskSheet {...sheet} />
    </>
  );
}
