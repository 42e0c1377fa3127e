import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Badge } from '@/components/Badge';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useIsCompactHeight } from '@/components/useIsCompactHeight';
import { formatMinutes, formatTimer } from '@/lib/dateFormat';
import { getMinutesBetween } from '@/lib/dates';
import { useColorTokens } from '@/theme/useColorTokens';

import { getDurationMs } from './clockState';
import { STATE_TONES } from './punchStyles';
import { RunningTimer } from './RunningTimer';
import type { Clock } from './useClock';

const REGULAR_SIZE = 248;
/** Leaves room for the latest punch on a short screen. */
const COMPACT_SIZE = 180;
const STROKE_WIDTH = 12;
/** A full ring when no shift is rostered. */
const UNSCHEDULED_MINUTES = 8 * 60;

function getProgress({ session, shift, nowMs }: Clock): number {
  if (!session) return 0;
  const start = session.clockIn.effectiveAt;
  const totalMinutes = shift ? getMinutesBetween(start, shift.end) : UNSCHEDULED_MINUTES;
  return Math.min(1, Math.max(0, getMinutesBetween(start, nowMs) / totalMinutes));
}

function useCaption({ session, state, nowMs }: Clock): string {
  const { t } = useTranslation('time_clock');
  if (!session) return t('dial.off');
  const isOnBreak = state === 'on_break';
  const minutes =
    getDurationMs(session, isOnBreak ? 'on_shift' : 'on_break', nowMs) / millisecondsInMinute;
  const duration = formatMinutes(minutes);
  if (isOnBreak) return t('dial.onBreak', { duration });
  return minutes >= 1 ? t('dial.workedWithBreak', { duration }) : t('dial.worked');
}

function useDialSize(): number {
  return useIsCompactHeight() ? COMPACT_SIZE : REGULAR_SIZE;
}

export function ClockDialSkeleton() {
  const size = useDialSize();
  return (
    <View className="my-1 items-center">
      <Skeleton height={size} width={size} radius={size / 2} />
    </View>
  );
}

export function ClockDial({ clock }: { clock: Clock }) {
  const { t } = useTranslation('time_clock');
  const colors = useColorTokens();
  const caption = useCaption(clock);
  const { session, state } = clock;
  const size = useDialSize();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View
      className="my-1 items-center justify-center gap-1 self-center px-7"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.border} />
          {session && (
            <Circle
              {...ring}
              stroke={state === 'on_break' ? colors.warningFill : colors.success}
              strokeLinecap="round"
              strokeDasharray={[circumference * getProgress(clock), circumference]}
            />
          )}
        </Svg>
      </View>
      <Badge label={t(`states.${state}`)} tone={STATE_TONES[state]} isSolid />
      <Text
        role="timer"
        variant={size === COMPACT_SIZE ? 'figure' : 'display'}
        color={session ? 'text' : 'textMuted'}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={{ marginHorizontal: -STROKE_WIDTH }}
      >
        {session ? <RunningTimer session={session} /> : formatTimer(0)}
      </Text>
      <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </View>
  );
}
