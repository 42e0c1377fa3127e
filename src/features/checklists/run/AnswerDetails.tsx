import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { joinDetails } from '@/lib/joinDetails';

import { describeAnswer } from '../descriptions';
import { type ChecklistItem, findAnswer } from '../itemRules';
import type { Run } from '../runRules';
import { useAnswerAuthor } from './useAnswerAuthor';
import { openWasteForm } from './useAnswerEditor';

/** An item's corrective action, and the answers that its current one replaced. */
export function AnswerDetails({ run, item }: { run: Run; item: ChecklistItem }) {
  const { t } = useTranslation('checklists');
  const describeAuthor = useAnswerAuthor(run);
  const answer = findAnswer(run, item.id);
  // Earlier ticks are hidden until submission, because listing one shifts the rows below it.
  const earlierAnswers = run.earlierAnswers.filter(
    ({ itemId }) => itemId === item.id && (item.kind !== 'tick' || run.completedAt),
  );
  if (!answer?.note && earlierAnswers.length === 0) return null;

  return (
    <View className="gap-2 pb-3 pl-[54px] pr-3.5">
      {answer?.note ? <Text>{answer.note}</Text> : null}
      {answer?.outOfRange && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Badge label={t('status.outOfRange')} tone="danger" icon="warning" />
          <TextLink label={t('run.logWaste')} onPress={() => openWasteForm(answer.id)} />
        </View>
      )}
      {earlierAnswers.map((earlier) => (
        <Text key={earlier.id} variant="caption" color={earlier.outOfRange ? 'danger' : undefined}>
          {joinDetails(
            t('answer.earlier', { value: describeAnswer(item, earlier) }),
            earlier.outOfRange && t('status.outOfRange'),
            earlier.note,
            describeAuthor(earlier),
          )}
        </Text>
      ))}
    </View>
  );
}
