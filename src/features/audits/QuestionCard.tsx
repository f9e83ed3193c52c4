import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, ListRow, Text, TextButton } from '@/components/common';
import { PhotoStrip, SyncMark } from '@/components/records';
import { answerQuestion } from '@/db/commands/audits';
import { hasEvidence } from '@/db/queries/auditEvidence';
import type { ChecklistItem } from '@/db/queries/audits';
import type { Audit, Task } from '@/db/schema';
import { needsNote } from '@/domain/audits';
import { formatTaskTitle } from '@/features/tasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { describeTaskState, formatQuestion } from '@/reports/auditLabels';
import type { AuditAnswer } from '@/types/records';

import { AnswerButtons } from './AnswerButtons';
import { ANSWER_APPEARANCE } from './appearance';
import { EvidenceBanner } from './EvidenceBanner';

function CorrectiveTaskRow({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const isOpen = task.status === 'open';
  return (
    <ListRow
      variant="plain"
      icon={task.status === 'done' ? 'clipboard-check' : 'clipboard-clock'}
      tone={task.status === 'done' ? 'primary' : 'warning'}
      title={formatTaskTitle(t, task)}
      subtitle={describeTaskState({ t, formatters }, task)}
      hasChevron={isOpen}
      onPress={isOpen ? () => navigation.navigate('TaskForm', { taskId: task.id }) : undefined}
    />
  );
}

function DraftActions({ item }: { item: ChecklistItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { auditId: item.auditId, itemId: item.id };
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-4">
      <TextButton
        icon="note-edit-outline"
        label={t('audits.noteAndPhoto')}
        onPress={() => navigation.navigate('AuditNoteForm', params)}
      />
      {item.answer === 'no' && !item.task && (
        <TextButton
          icon="plus"
          label={t('tasks.add')}
          onPress={() => navigation.navigate('AuditTaskForm', params)}
        />
      )}
    </View>
  );
}

export function QuestionCard({ audit, item }: { audit: Audit; item: ChecklistItem }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const runCommand = useCommand();
  const { questionKey, answer, note, photoIds, task } = item;
  const isDraft = audit.status === 'draft';
  const question = formatQuestion(t, item);
  const saveAnswer = (newAnswer: AuditAnswer): Promise<void> =>
    runCommand((transaction) => answerQuestion(transaction, item, newAnswer), {
      onSuccess: () => device.playConfirmationHaptic(),
    });

  return (
    <Card>
      <View className="flex-row gap-1">
        <Text variant="strong" className="flex-1">
          {question}
        </Text>
        <View className="w-4">
          <SyncMark recordId={item.id} />
        </View>
      </View>
      {hasEvidence(questionKey) && (
        <EvidenceBanner questionKey={questionKey} auditDate={audit.date} />
      )}
      {isDraft ? (
        <AnswerButtons label={question} value={answer} onChange={saveAnswer} />
      ) : (
        <Badge
          {...(answer && ANSWER_APPEARANCE[answer])}
          label={t(`audits.answers.${answer ?? 'none'}`)}
        />
      )}
      {needsNote(item) && <Badge tone="warning" label={t('audits.noteNeeded')} />}
      {note !== null && (
        <View className="rounded-xl bg-input px-3 py-2">
          <Text>{note}</Text>
        </View>
      )}
      {photoIds.length > 0 && <PhotoStrip photoIds={photoIds} />}
      {task && <CorrectiveTaskRow task={task} />}
      {isDraft && <DraftActions item={item} />}
    </Card>
  );
}
