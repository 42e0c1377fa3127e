import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { SelectList } from 'react-native-dropdown-select-list';

import { createSearch } from '@/lib/search';
import { useColorTokens } from '@/theme/useColorTokens';

import { Icon } from './Icon';
import { MIN_SEARCHABLE_COUNT, SearchField } from './SearchField';
import { Text } from './Text';

// SelectList is not virtualised.
const MAX_VISIBLE_COUNT = 50;

export interface DropdownOption<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionListProps<Value extends string> {
  options: readonly DropdownOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function OptionLabel({ option, isSelected }: { option: DropdownOption; isSelected: boolean }) {
  return (
    <Text
      role="button"
      aria-label={option.label}
      variant="label"
      color={isSelected ? 'primary' : 'text'}
      className="text-left"
    >
      {option.label}
      {option.detail ? <Text variant="caption">{`  ${option.detail}`}</Text> : null}
      {isSelected && (
        <>
          {' '}
          <Icon name="checkmark" size={16} color="primary" />
        </>
      )}
    </Text>
  );
}

/**
 * SelectList's ScrollView takes no `keyboardShouldPersistTaps`, so it captures the first tap while
 * an input has the focus. A parent's capture handler runs first, and removes that focus.
 */
function dismissKeyboardWithoutCapture(): boolean {
  Keyboard.dismiss();
  return false;
}

/** The open state of a DropdownField. SelectList's own search throws on "(", so it is off. */
export function OptionList<Value extends string>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const [searchText, setSearchText] = useState('');
  const searchOptions = useMemo(() => createSearch(options, ({ label }) => label), [options]);
  const matches = searchOptions(searchText);
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;

  return (
    <>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('fields.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 ? (
        <Text color="textMuted" className="py-6 text-center">
          {t(searchText ? 'states.noMatches' : 'fields.noOptions')}
        </Text>
      ) : (
        <View onStartShouldSetResponderCapture={dismissKeyboardWithoutCapture}>
          <SelectList
            dropdownShown
            search={false}
            data={matches.slice(0, MAX_VISIBLE_COUNT).map((option) => ({
              key: option.value,
              value: <OptionLabel option={option} isSelected={option.value === value} />,
            }))}
            setSelected={onChange}
            boxStyles={{ display: 'none' }}
            dropdownStyles={{ maxHeight: '100%', marginTop: -10, borderWidth: 0, borderRadius: 0 }}
            dropdownItemStyles={{
              paddingHorizontal: 2,
              paddingVertical: 15,
              borderBottomWidth: 1,
              borderColor: colors.border,
            }}
          />
        </View>
      )}
      {hiddenCount > 0 && (
        <Text variant="caption" className="text-center">
          {t('fields.moreOptions', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}
