import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  ItemList,
  NoMatchState,
  QueryView,
  Screen,
  ScreenContent,
  SearchField,
} from '@/components/common';
import { listSearchMatches } from '@/db/queries/search';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import { useIsWorkerMode } from '@/hooks/useStore';

import { SearchMatchRow } from './SearchMatchRow';

function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const { limit, loadMore } = usePageLimit();
  const isPlantsOnly = useIsWorkerMode();
  const matchesQuery = useDatabaseQuery(listSearchMatches, searchText, { limit, isPlantsOnly });
  return (
    <QueryView query={matchesQuery}>
      {(matches) => (
        <ItemList
          items={matches}
          getKey={(match) => match.id}
          getItemType={(match) => match.type}
          renderItem={(match) => <SearchMatchRow match={match} />}
          empty={<NoMatchState isCompact />}
          onEndReached={loadMore}
        />
      )}
    </QueryView>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const scope = useIsWorkerMode() ? 'plants' : 'farm';
  return (
    <Screen title={t('common.search')}>
      <View className="px-4 pb-2">
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t(`search.${scope}.placeholder`)}
        />
      </View>
      {searchText.trim() === '' ? (
        <ScreenContent>
          <EmptyState
            isCompact
            scene="search"
            title={t(`search.${scope}.title`)}
            message={t(`search.${scope}.message`)}
          />
        </ScreenContent>
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </Screen>
  );
}
