import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputAppearance } from './useInputAppearance';

/** A shorter list is quicker to read than to search. */
export const MIN_SEARCHABLE_COUNT = 9;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const inputStyle = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-control border bg-surface pl-3.5 pr-1',
        isFocused ? 'border-primary' : 'border-border',
      )}
    >
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        {...inputStyle}
        style={[inputStyle.style, { paddingHorizontal: 10 }]}
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('fields.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
