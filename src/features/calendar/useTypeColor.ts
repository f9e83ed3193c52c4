import { TASK_APPEARANCE } from '@/features/tasks';
import { useTheme } from '@/hooks/useTheme';
import { TONES } from '@/theme/colors';
import type { TaskType } from '@/types/records';

/** Returns a function that gives the colour of a task type's dot, which is that of its icon. */
export function useTypeColor(): (type: TaskType) => string {
  const { colors } = useTheme();
  return (type) => colors[TONES[TASK_APPEARANCE[type].tone].foreground];
}
