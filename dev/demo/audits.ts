import {
  answerQuestion,
  createAudit,
  createCorrectiveTask,
  finalizeAudit,
  saveItemNote,
  type ItemKey,
} from '@/db/commands/audits';
import { AUDIT_QUESTIONS, type QuestionKey } from '@/domain/auditTemplate';
import type { AuditAnswer } from '@/types/records';

import type { DemoFarm } from './farm';
import { importPicture, type PictureSubject } from './pictures';

interface ItemPlan {
  answer: AuditAnswer;
  note?: string;
  picture?: PictureSubject;
  taskTitle?: string;
}

interface AuditPlan {
  daysAgo: number;
  auditor: string;
  answeredCount: number;
  /** The other answered questions get a plain Yes. */
  items: Partial<Record<QuestionKey, ItemPlan>>;
}

const TASK_DUE_IN_DAYS = 5;

const FINAL_AUDIT: AuditPlan = {
  daysAgo: 96,
  auditor: 'Kumari Perera',
  answeredCount: AUDIT_QUESTIONS.length,
  items: {
    seedSource: {
      answer: 'yes',
      note: 'Sealed packets from the dealer. The bill is on file.',
      picture: 'receipt',
    },
    mediaReuse: { answer: 'na', note: 'Every crop starts in new coir.' },
    waterTest: {
      answer: 'no',
      note: 'The well was last tested 18 months ago. A sample goes to the laboratory this week.',
    },
    weeklyScouting: { answer: 'yes', note: 'Every Monday, row by row.', picture: 'leaves' },
    spillKit: { answer: 'no', note: 'There is a broom, but no bucket of sand.' },
    previousFindings: { answer: 'na', note: 'This is our first self-check.' },
  },
};

const DRAFT_AUDIT: AuditPlan = {
  daysAgo: 1,
  auditor: 'Kumari Perera',
  answeredCount: 27,
  items: {
    tunnelCovers: {
      answer: 'no',
      note: 'The insect net of T2 is torn beside the door.',
      picture: 'leaves',
      taskTitle: 'Mend the insect net',
    },
    seedLots: { answer: 'no' },
    mediaReuse: { answer: 'na' },
    waterTest: { answer: 'yes', note: 'The laboratory report is in the office file.' },
    sickPlantRemoval: { answer: 'yes', picture: 'spottedLeaf' },
  },
};

async function seedItem(
  demo: DemoFarm,
  daysAgo: number,
  key: ItemKey,
  plan: ItemPlan,
): Promise<void> {
  const addedIds = plan.picture ? [await importPicture(demo, plan.picture)] : [];
  await demo.writeOn(daysAgo, async (transaction) => {
    await answerQuestion(transaction, key, plan.answer);
    await saveItemNote(transaction, key, {
      note: plan.note ?? null,
      photos: { addedIds, removedIds: [] },
    });
    if (!plan.taskTitle) return;
    await createCorrectiveTask(transaction, key, {
      title: plan.taskTitle,
      target: { targetType: 'tunnel', targetId: demo.tunnels.T2.tunnelId },
      dueDate: demo.getDate(-TASK_DUE_IN_DAYS),
    });
  });
}

async function seedAudit(
  demo: DemoFarm,
  { daysAgo, auditor, answeredCount, items }: AuditPlan,
): Promise<string> {
  const auditId = await demo.writeOn(daysAgo, (transaction) =>
    createAudit(transaction, { date: transaction.today, auditor }),
  );
  for (const { questionKey } of AUDIT_QUESTIONS.slice(0, answeredCount)) {
    await seedItem(
      demo,
      daysAgo,
      { auditId, questionKey },
      items[questionKey] ?? { answer: 'yes' },
    );
  }
  return auditId;
}

export async function seedAudits(demo: DemoFarm): Promise<void> {
  const finalAuditId = await seedAudit(demo, FINAL_AUDIT);
  await demo.writeOn(
    FINAL_AUDIT.daysAgo,
    (transaction) => finalizeAudit(transaction, finalAuditId),
    '15:40',
  );
  await seedAudit(demo, DRAFT_AUDIT);
}
