import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  QueryView,
  Screen,
  Text,
  type IconButtonProps,
} from '@/components/common';
import { listTaskRules } from '@/db/queries/taskRules';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';

import { TriggerRow } from './TriggerRow';

export function TaskRulesScreen({ route, navigation }: ScreenProps<'TaskRules'>): ReactNode {
  const { t } = useTranslation();
  const target = route.params?.target;
  const { limit, loadMore } = usePageLimit();
  const rulesQuery = useDatabaseQuery(listTaskRules, target?.targetId ?? null, limit);
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('tasks.rules.add'),
    onPress: () => navigation.navigate('TaskRuleForm', { target }),
  };
  return (
    <Screen title={t('tasks.rules.title')} actions={[addAction]}>
      <QueryView query={rulesQuery}>
        {(rules) => (
          <ItemList
            items={rules}
            getKey={(rule) => rule.id}
            onEndReached={loadMore}
            header={rules.length > 0 && <Text color="muted">{t('tasks.rules.explanation')}</Text>}
            empty={
              <EmptyState
                scene="plant"
                title={t('tasks.rules.empty')}
                message={t('tasks.rules.explanation')}
                action={addAction}
              />
            }
            renderItem={(rule) => (
              <TriggerRow
                record={rule}
                onPress={() => navigation.navigate('TaskRuleForm', { ruleId: rule.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
