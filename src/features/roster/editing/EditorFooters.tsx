import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShiftRead } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import type { DateRange } from '@/lib/dates';

import { addWeeks, useWeekShifts } from '../useRosterWeek';
import { useDraftAudience } from './useDraftAudience';

/** With larger text the footer would cover the roster on a small screen. */
const MAX_FONT_SCALE = 1.3;

interface FooterBarProps {
  title: string;
  caption: string;
  action: ButtonProps;
}

interface EmptyWeekFooterProps {
  range: DateRange;
  /** Whether a copy would include `shift`. */
  canCopyShift: (shift: ShiftRead) => boolean;
  isCopying: boolean;
  onCopy: () => void;
  onAdd: () => void;
}

function FooterBar({ title, caption, action }: FooterBarProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </Text>
      </View>
      <Button {...action} />
    </View>
  );
}

export function DraftsFooter({
  drafts,
  onPublish,
}: {
  drafts: ShiftRead[];
  onPublish: () => void;
}) {
  const { t } = useTranslation('roster');
  return (
    <FooterBar
      title={t('publish.draftCount', { count: drafts.length })}
      caption={useDraftAudience(drafts)}
      action={{ label: t('publish.action'), className: 'min-w-[104px]', onPress: onPublish }}
    />
  );
}

export function EmptyWeekFooter({
  range,
  canCopyShift,
  isCopying,
  onCopy,
  onAdd,
}: EmptyWeekFooterProps) {
  const { t } = useTranslation('roster');
  const { data: previousWeekShifts } = useWeekShifts(addWeeks(range, -1));
  const isPreviousWeekEmpty = previousWeekShifts?.filter(canCopyShift).length === 0;
  return (
    <FooterBar
      title={t('empty.editorTitle')}
      caption={t('empty.editorMessage')}
      action={
        isPreviousWeekEmpty
          ? { label: t('menu.addShift'), icon: 'add', onPress: onAdd }
          : { label: t('copy.action'), isLoading: isCopying, onPress: onCopy }
      }
    />
  );
}
