import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { joinDetails } from '@/lib/joinDetails';

import { describeAnswer, describeRange } from '../descriptions';
import { type ChecklistItem, findAnswer, isItemComplete, isTypedItem } from '../itemRules';
import { isRunClosed, type Run } from '../runRules';
import { AnswerDetails } from './AnswerDetails';
import { useAnswerAuthor } from './useAnswerAuthor';

export const ACTION_SIZE = 44;
const ACTION_GAP = 8;

export interface ItemRowProps {
  run: Run;
  item: ChecklistItem;
  onPress?: () => void;
  /** Replaces the caption, in the danger colour. */
  warning?: string;
  /** Buttons drawn over the end of the row, so that its pressed highlight spans them. */
  actions?: ReactElement[];
}

export function ItemRow({ run, item, onPress, warning, actions = [] }: ItemRowProps) {
  const { t } = useTranslation('checklists');
  const describeAuthor = useAnswerAuthor(run);
  const answer = isItemComplete(run, item) ? findAnswer(run, item.id) : undefined;
  const isTick = item.kind === 'tick';
  const statusColor = answer?.outOfRange ? 'danger' : 'success';
  const range = describeRange(item);
  const requirement = t(item.required ? 'required' : 'optional');
  const caption = answer
    ? describeAuthor(answer)
    : joinDetails(range, isRunClosed(run) ? t('answer.none') : requirement);

  return (
    <View>
      <View>
        <Touchable
          role={isTick ? 'checkbox' : 'button'}
          aria-checked={isTick ? answer !== undefined : undefined}
          onPress={onPress}
          contentClassName="min-h-[58px] flex-row items-center gap-3 px-3.5 py-2.5"
        >
          {answer ? (
            <Icon
              name={answer.outOfRange ? 'alert-circle' : 'checkmark-circle'}
              size={28}
              color={statusColor}
            />
          ) : (
            <Icon name="ellipse-outline" size={28} color="inputBorder" />
          )}
          <View
            className="flex-1 gap-px"
            style={{ marginRight: actions.length * (ACTION_SIZE + ACTION_GAP) }}
          >
            <Text variant="label">{item.label}</Text>
            {answer && item.kind === 'text' && <Text>{describeAnswer(item, answer)}</Text>}
            {answer && range && <Text variant="caption">{range}</Text>}
            <Text variant="caption" color={warning ? 'danger' : undefined}>
              {warning ?? caption}
            </Text>
          </View>
          {answer && item.kind === 'number' && (
            <Text
              variant="heading"
              isTabular
              color={answer.outOfRange ? 'danger' : 'text'}
              className="max-w-[40%] text-right"
            >
              {describeAnswer(item, answer)}
            </Text>
          )}
          {!answer && isTypedItem(item) && !isRunClosed(run) && (
            <IconTile
              icon={item.kind === 'number' ? 'keypad-outline' : 'create-outline'}
              size={40}
              isRound
            />
          )}
        </Touchable>
        <View
          pointerEvents="box-none"
          className="absolute inset-y-0 right-3.5 flex-row items-center"
          style={{ gap: ACTION_GAP }}
        >
          {actions}
        </View>
      </View>
      <AnswerDetails run={run} item={item} />
    </View>
  );
}
