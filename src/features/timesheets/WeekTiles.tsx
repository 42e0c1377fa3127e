import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimesheetWeek } from '@/api/generated';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { StatTile } from '@/components/StatTile';
import { formatMinutes } from '@/lib/dateFormat';
import { formatHours, formatPlannedHours } from '@/lib/numbers';
import { useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { sumTimesheets } from './totals';

const TILE_HEIGHT = 92;

interface WeekTilesProps {
  timesheets: readonly TimesheetWeek[];
  /** The second tile's caption. Defaults to the number of shifts worked. */
  caption?: string;
}

/** Hours against the roster, beside the cost for a manager and the breaks for anyone else. */
export function WeekTiles({ timesheets, caption }: WeekTilesProps) {
  const { t } = useTranslation('timesheets');
  const { formatCurrency } = useVenueFormat();
  const isManager = useHasRole('manager');
  const { hours, rosteredHours, breakMinutes, workSessionCount, cost, missingRateCount } =
    sumTimesheets(timesheets);
  const rosterCaption =
    hours > rosteredHours
      ? t('tiles.overRoster', { hours: formatHours(hours - rosteredHours) })
      : t('tiles.ofRoster', { hours: formatPlannedHours(rosteredHours) });
  const secondCaption = caption ?? t('shiftCount', { count: workSessionCount });
  const hoursText = formatHours(hours);
  const costText = cost === null ? '–' : formatCurrency(cost);
  const breaksText = formatMinutes(breakMinutes);

  return (
    <View className="flex-row flex-wrap gap-3">
      <StatTile
        label={t('tiles.hours')}
        value={hoursText}
        siblingValue={isManager ? costText : breaksText}
        caption={rosteredHours > 0 ? rosterCaption : t('tiles.notRostered')}
      />
      {isManager ? (
        <StatTile
          label={t('tiles.cost')}
          value={costText}
          siblingValue={hoursText}
          caption={
            missingRateCount ? t('tiles.ratesMissing', { count: missingRateCount }) : secondCaption
          }
          captionColor={missingRateCount ? 'warning' : undefined}
        />
      ) : (
        <StatTile
          label={t('tiles.breaks')}
          value={breaksText}
          siblingValue={hoursText}
          caption={secondCaption}
        />
      )}
    </View>
  );
}

export function WeekSkeleton() {
  return (
    <>
      <View className="flex-row gap-3">
        <Skeleton height={TILE_HEIGHT} />
        <Skeleton height={TILE_HEIGHT} />
      </View>
      <ListSkeleton />
    </>
  );
}
