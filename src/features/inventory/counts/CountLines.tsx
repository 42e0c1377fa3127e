import { memo, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import type { ItemRead } from '@/api/generated';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';

import { QuantityRow } from '../QuantityRow';
import { type CountDraft, setDraftLine } from './countDrafts';

// A virtualised list would recycle the focused field, so long areas are drawn a page at a time.
const PAGE_SIZE = 50;

interface CountFieldProps {
  item: ItemRead;
  index: number;
  draftKey: string;
  text: string;
  error?: string;
  onInputChange: (index: number, input: TextInput | null) => void;
  onSubmit: (index: number) => void;
}

const CountField = memo(function CountField(props: CountFieldProps) {
  const { item, index, draftKey, text, error, onInputChange, onSubmit } = props;
  return (
    <QuantityRow
      ref={(input) => onInputChange(index, input)}
      item={item}
      value={text}
      error={error}
      placeholder="–"
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={(typedText) => setDraftLine(draftKey, item, typedText)}
      onSubmitEditing={() => onSubmit(index)}
    />
  );
});

interface CountLinesProps {
  items: readonly ItemRead[];
  draftKey: string;
  draft: CountDraft;
  errorsByItemId?: Map<string, string | undefined>;
}

/** One field for each item. The keypad's Next key moves to the following one. */
export function CountLines({ items, draftKey, draft, errorsByItemId }: CountLinesProps) {
  const { t } = useTranslation('inventory');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const inputs = useRef<(TextInput | null)[]>([]);

  const registerInput = useCallback((index: number, input: TextInput | null) => {
    inputs.current[index] = input;
  }, []);
  const focusNextInput = useCallback((index: number) => {
    const nextInput = inputs.current[index + 1];
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
    setVisibleCount((count) => (index + 2 >= count ? count + PAGE_SIZE : count));
  }, []);

  return (
    <>
      <RowGroup>
        {items.slice(0, visibleCount).map((item, index) => (
          <CountField
            key={item.id}
            item={item}
            index={index}
            draftKey={draftKey}
            text={draft[item.id]?.text ?? ''}
            error={errorsByItemId?.get(item.id)}
            onInputChange={registerInput}
            onSubmit={focusNextInput}
          />
        ))}
      </RowGroup>
      {items.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('count.showMore', { count: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
