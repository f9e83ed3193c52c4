import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { matchesSearch } from '@/domain/search';

import { Button } from './Button';
import { EmptyState, NoMatchState } from './EmptyState';
import { Icon } from './Icon';
import { ItemList } from './ItemList';
import { ListRow, type ListRowProps } from './ListRow';
import type { Action, Option } from './option';
import { Sheet, type SheetStateProps } from './Sheet';
import { SearchField } from './TextField';
import { useDeferredAction } from './useDeferredAction';

const MIN_SEARCHABLE_COUNT = 7;

export interface PickerOption<Value extends string = string>
  extends Option<Value>, Pick<ListRowProps, 'icon' | 'tone' | 'leading'> {
  description?: string;
}

export interface PickerSheetProps<Value extends string> extends SheetStateProps {
  title: string;
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  /** Called once the sheet is hidden. */
  onChange: (value: Value) => void;
  /** Creates the item that is missing from the list. */
  createAction?: Action;
  /** For a list too long to load: the caller filters `options` by the search text. */
  onSearch?: (searchText: string) => void;
}

export function PickerSheet<Value extends string>(props: PickerSheetProps<Value>): ReactNode {
  const { isOpen, onClose, title, options, value, onChange, createAction, onSearch } = props;
  const { t } = useTranslation();
  const { closeAndRun, onHidden } = useDeferredAction(onClose);
  const [searchText, setSearchText] = useState('');
  const isSearchable = onSearch !== undefined || options.length >= MIN_SEARCHABLE_COUNT;
  const matches = onSearch
    ? options
    : options.filter(({ label, description = '' }) =>
        matchesSearch(`${label} ${description}`, searchText),
      );

  function changeSearchText(text: string): void {
    setSearchText(text);
    onSearch?.(text);
  }

  function handleHidden(): void {
    changeSearchText('');
    onHidden();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={handleHidden}
      title={title}
      isScrollable={false}
    >
      {isSearchable && (
        <View className="px-4 pb-2">
          <SearchField value={searchText} onChangeText={changeSearchText} />
        </View>
      )}
      <View
        className="shrink"
        style={{ height: isSearchable ? 420 : Math.max(220, options.length * 66 + 40) }}
      >
        <ItemList
          items={matches}
          getKey={(option) => option.value}
          empty={
            searchText ? (
              <NoMatchState isCompact />
            ) : (
              <EmptyState isCompact scene="seedling" title={t('common.nothingToChoose')} />
            )
          }
          renderItem={({ label, description, value: optionValue, ...picture }) => (
            <ListRow
              {...picture}
              variant="plain"
              title={label}
              subtitle={description}
              trailing={optionValue === value && <Icon name="check-circle" color="primary" />}
              onPress={() => closeAndRun(() => onChange(optionValue))}
            />
          )}
        />
      </View>
      {createAction && (
        <Button
          variant="secondary"
          icon="plus"
          label={createAction.label}
          onPress={() => closeAndRun(createAction.onPress)}
          className="m-4 mt-2"
        />
      )}
    </Sheet>
  );
}
