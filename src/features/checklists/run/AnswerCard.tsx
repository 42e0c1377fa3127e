import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { NumberField } from '@/components/NumberField';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { TEXT_LIMITS } from '@/lib/fieldSchemas';
import { typography } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

import { describeRange } from '../descriptions';
import { type AnswerDraft, appendSentence } from './answerDraft';
import type { AnswerEditor } from './useAnswerEditor';

const SUGGESTION_KEYS = ['movedFood', 'reported', 'adjusted'] as const;
const { fontFamily, fontSize } = typography.title;

interface AnswerCardProps {
  draft: AnswerDraft;
  editor: AnswerEditor;
}

function CorrectiveActionFields({ draft, editor }: AnswerCardProps) {
  const { t } = useTranslation('checklists');
  const setNote = (note: string) => editor.editDraft({ ...draft, note });
  const inputRef = useRef<TextInput>(null);
  const error = editor.errors.note;

  // Focus scrolls the field and its error clear of the keyboard.
  useEffect(() => {
    if (error) inputRef.current?.focus();
  }, [error]);

  return (
    <>
      <TextField
        ref={inputRef}
        label={t('run.noteLabel')}
        placeholder={t('run.notePlaceholder')}
        isRequired
        value={draft.note}
        error={error}
        maxLength={TEXT_LIMITS.note}
        returnKeyType="done"
        onChangeText={setNote}
        onSubmitEditing={editor.moveToNextItem}
      />
      <ChipRow isWrapped>
        {SUGGESTION_KEYS.map((key) => t(`run.suggestions.${key}`)).map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => setNote(appendSentence(draft.note, suggestion))}
          />
        ))}
        <Chip
          icon="trash-outline"
          label={t('run.logWaste')}
          onPress={() => editor.saveAndLogWaste(draft)}
        />
      </ChipRow>
    </>
  );
}

/** The number or text item that is open for typing. */
export function AnswerCard({
  draft,
  editor,
  isFirstItem,
}: AnswerCardProps & { isFirstItem: boolean }) {
  const { t } = useTranslation('checklists');
  const colors = useColorTokens();
  const { item } = draft;
  const fieldProps = {
    label: item.label,
    isLabelHidden: true,
    value: draft.text,
    error: editor.errors.text,
    autoFocus: editor.isChosen,
    onChangeText: (text: string) => editor.editDraft({ ...draft, text }),
  };

  return (
    <Card tone={editor.isOutOfRange ? 'danger' : 'primary'}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{item.label}</Text>
          <Text variant="caption">
            {describeRange(item) ?? t(item.required ? 'required' : 'optional')}
          </Text>
        </View>
        {editor.isOutOfRange && (
          <Badge label={t('status.outOfRange')} tone="danger" icon="warning" />
        )}
      </View>
      {item.kind === 'number' ? (
        <NumberField
          {...fieldProps}
          isSigned
          suffix={item.unit}
          style={{ fontFamily, fontSize, color: editor.isOutOfRange ? colors.danger : colors.text }}
          onSubmitEditing={editor.moveToNextItem}
        />
      ) : (
        // A leading text item is the run's subject, such as a room number, so Return saves it.
        <TextField
          {...fieldProps}
          placeholder={t('run.textPlaceholder')}
          multiline={!isFirstItem}
          maxLength={TEXT_LIMITS.note}
          onSubmitEditing={isFirstItem ? editor.moveToNextItem : undefined}
        />
      )}
      {editor.isOutOfRange && <CorrectiveActionFields draft={draft} editor={editor} />}
    </Card>
  );
}
