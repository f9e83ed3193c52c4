import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  ListRow,
  ProgressRing,
  QueryView,
  Screen,
  ScreenContent,
  Section,
} from '@/components/common';
import { getChecklist, type Checklist } from '@/db/queries/audits';
import { AUDIT_ANSWERS, needsNote, scoreAnswers } from '@/domain/audits';
import { groupBy } from '@/domain/collections';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { joinParts } from '@/i18n/formatters';
import { formatAnswerCount, formatQuestion } from '@/reports/auditLabels';

import { ANSWER_APPEARANCE } from './appearance';
import { AuditFooter } from './AuditFooter';
import { AuditOverview } from './AuditOverview';

function Findings({ items }: Checklist): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const findings = items.filter((item) => item.answer === 'no');
  if (findings.length === 0) return null;
  return (
    <Section title={t('audits.findings')}>
      {findings.map((item) => (
        <ListRow
          key={item.id}
          {...ANSWER_APPEARANCE.no}
          title={t(`audits.sections.${item.section}`)}
          subtitle={item.note ?? formatQuestion(t, item)}
          trailing={needsNote(item) && <Badge tone="warning" label={t('audits.noteNeeded')} />}
          hasChevron
          onPress={() =>
            navigation.navigate('AuditSection', { auditId: item.auditId, section: item.section })
          }
        />
      ))}
    </Section>
  );
}

function SectionRows({ audit, items }: Checklist): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return [...groupBy(items, (item) => item.section)].map(([section, sectionItems]) => {
    const { answerCounts, answeredCount, questionCount, unansweredCount } = scoreAnswers(
      sectionItems,
      sectionItems.length,
    );
    const counts = AUDIT_ANSWERS.map(
      (answer) => answerCounts[answer] > 0 && formatAnswerCount(t, answerCounts, answer),
    );
    return (
      <ListRow
        key={section}
        leading={
          <ProgressRing
            size={46}
            ratio={answeredCount / questionCount}
            label={`${answeredCount}/${questionCount}`}
          />
        }
        title={t(`audits.sections.${section}`)}
        subtitle={joinParts(
          ...counts,
          unansweredCount > 0 && t('audits.unansweredCount', { unansweredCount }),
        )}
        onPress={() => navigation.navigate('AuditSection', { auditId: audit.id, section })}
      />
    );
  });
}

export function AuditScreen({ route, navigation }: ScreenProps<'Audit'>): ReactNode {
  const { t } = useTranslation();
  const { auditId } = route.params;
  const checklistQuery = useDatabaseQuery(getChecklist, auditId);
  const isDraft = checklistQuery.isSuccess && checklistQuery.data.audit.status === 'draft';
  return (
    <Screen
      title={t('audits.selfCheck')}
      actions={[
        isDraft && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('AuditForm', { auditId }),
        },
      ]}
    >
      <QueryView query={checklistQuery}>
        {(checklist) => (
          <>
            <ScreenContent>
              <AuditOverview {...checklist} />
              <Findings {...checklist} />
              <Section title={t('audits.sectionsTitle')}>
                <SectionRows {...checklist} />
              </Section>
            </ScreenContent>
            <AuditFooter {...checklist} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
