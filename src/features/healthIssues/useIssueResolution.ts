import { useTranslation } from 'react-i18next';

import { setIssuesResolved, type IssueSelection } from '@/db/commands/healthIssues';
import { useCommand } from '@/hooks/useCommand';

/** Returns a function that resolves or reopens issues, and offers Undo. */
export function useIssueResolution(): (
  selection: IssueSelection,
  isResolved: boolean,
) => Promise<void> {
  const { t } = useTranslation();
  const runCommand = useCommand();
  return (selection, isResolved) =>
    runCommand((transaction) => setIssuesResolved(transaction, selection, isResolved), {
      message: t(isResolved ? 'healthIssues.resolved' : 'healthIssues.reopened'),
      isUndoable: true,
    });
}
