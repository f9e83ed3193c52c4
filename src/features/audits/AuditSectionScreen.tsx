import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  IconCircle,
  ProgressBar,
  QueryView,
  Screen,
  ScreenContent,
  ScreenFooter,
  Text,
} from '@/components/common';
import { getChecklist, type Checklist } from '@/db/queries/audits';
import { scoreAnswers } from '@/domain/audits';
import { AUDIT_SECTIONS } from '@/domain/auditTemplate';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { AuditSection } from '@/types/features/audits';

import { SECTION_ICONS } from './appearance';
import { QuestionCard } from './QuestionCard';

function SectionQuestions({
  audit,
  items,
  section,
}: Checklist & { section: AuditSection }): ReactNode {
  const { t } = useTranslation();
  const sectionItems = items.filter((item) => item.section === section);
  const { answeredCount, questionCount } = scoreAnswers(sectionItems, sectionItems.length);
  const position = { number: AUDIT_SECTIONS.indexOf(section) + 1, total: AUDIT_SECTIONS.length };
  return (
    <ScreenContent>
      <View className="flex-row items-center gap-3">
        <IconCircle icon={SECTION_ICONS[section]} size={48} />
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="strong" className="shrink">
              {t('audits.answeredCount', { answeredCount, questionCount })}
            </Text>
            <Text variant="caption" color="muted">
              {t('audits.sectionPosition', position)}
            </Text>
          </View>
          <ProgressBar ratio={answeredCount / questionCount} />
        </View>
      </View>
      {sectionItems.map((item) => (
        <QuestionCard key={item.id} audit={audit} item={item} />
      ))}
    </ScreenContent>
  );
}

export function AuditSectionScreen({ route, navigation }: ScreenProps<'AuditSection'>): ReactNode {
  const { t } = useTranslation();
  const { auditId, section } = route.params;
  const checklistQuery = useDatabaseQuery(getChecklist, auditId);
  const sectionIndex = AUDIT_SECTIONS.indexOf(section);
  const previousSection = AUDIT_SECTIONS[sectionIndex - 1];
  const nextSection = AUDIT_SECTIONS[sectionIndex + 1];
  return (
    <Screen title={t(`audits.sections.${section}`)}>
      <QueryView query={checklistQuery}>
        {(checklist) => (
          <>
            <SectionQuestions key={section} {...checklist} section={section} />
            <ScreenFooter>
              <View className="flex-row items-center gap-2">
                {previousSection && (
                  <IconButton
                    icon="arrow-left"
                    label={t('common.previous')}
                    onPress={() => navigation.setParams({ section: previousSection })}
                  />
                )}
                <Button
                  className="flex-1"
                  label={t(nextSection ? 'audits.nextSection' : 'common.done')}
                  onPress={() =>
                    nextSection
                      ? navigation.setParams({ section: nextSection })
                      : navigation.goBack()
                  }
                />
              </View>
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
