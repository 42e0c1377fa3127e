import type { TimesheetWeek } from '@/api/generated';
import { roundDecimal } from '@/lib/numbers';

type NumericField =
  'hours' | 'rosteredHours' | 'breakMinutes' | 'workSessionCount' | 'missedShiftCount' | 'cost';

export function sumTimesheets(timesheets: readonly TimesheetWeek[]) {
  const sumField = (field: NumericField) =>
    roundDecimal(
      timesheets.reduce((total, timesheet) => total + (timesheet[field] ?? 0), 0),
      4,
    );
  return {
    hours: sumField('hours'),
    rosteredHours: sumField('rosteredHours'),
    breakMinutes: sumField('breakMinutes'),
    workSessionCount: sumField('workSessionCount'),
    missedShiftCount: sumField('missedShiftCount'),
    /** Null when nobody's cost is known. */
    cost: timesheets.some(({ cost }) => cost !== null) ? sumField('cost') : null,
    missingRateCount: timesheets.filter(({ flags }) => flags.includes('rate_missing')).length,
  };
}
