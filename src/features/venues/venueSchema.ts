import { z } from 'zod';

import type { VenueType } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/i18n';
import { createRequiredTextSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';

export const VENUE_TYPES = ['restaurant', 'hotel', 'cafe', 'bar', 'other'] as const;

export const VENUE_TYPE_ICONS: Record<VenueType, IconName> = {
  restaurant: 'restaurant-outline',
  hotel: 'bed-outline',
  cafe: 'cafe-outline',
  bar: 'wine-outline',
  other: 'storefront-outline',
};

export const venueSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name, i18n.t('venues:validation.name')),
  type: z.enum(VENUE_TYPES),
  timezone: z.string().min(1, i18n.t('venues:validation.timezone')),
  currency: z.string().min(1, i18n.t('venues:validation.currency')),
});

export type VenueValues = z.infer<typeof venueSchema>;
