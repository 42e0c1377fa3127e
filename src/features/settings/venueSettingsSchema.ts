import { z } from 'zod';

import type { VenueRead } from '@/api/generated';
import { venueSchema } from '@/features/venues/venueSchema';
import { i18n } from '@/i18n';
import { optionalDecimalSchema } from '@/lib/fieldSchemas';
import { formatDecimalInput } from '@/lib/numbers';

const HOURS_PER_WEEK = 168;
const overtimeMessage = i18n.t('settings:venue.overtimeInvalid', { limit: HOURS_PER_WEEK });

export const venueSettingsSchema = venueSchema.extend({
  weekStartDay: z.string().transform(Number),
  overtimeThresholdHours: optionalDecimalSchema.pipe(
    z.number().positive(overtimeMessage).max(HOURS_PER_WEEK, overtimeMessage).nullable(),
  ),
  staffCanManageStock: z.boolean(),
});

export function toVenueSettingsInput(venue: VenueRead): z.input<typeof venueSettingsSchema> {
  const { name, type, timezone, currency, staffCanManageStock } = venue;
  return {
    name,
    type,
    timezone,
    currency,
    weekStartDay: String(venue.weekStartDay),
    overtimeThresholdHours: formatDecimalInput(venue.overtimeThresholdHours),
    staffCanManageStock,
  };
}
