import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { getWeekRange } from '@/lib/dates';
import { useVenueFormat } from '@/store/useVenueFormat';

/** The week on screen. It starts at the route's `date` parameter, or else today. */
export function useSelectedWeek() {
  const { today, weekStartDay } = useVenueFormat();
  const { date } = useLocalSearchParams();
  const [selectedDate, selectDate] = useState(z.iso.date().catch(today).parse(date));
  return { week: getWeekRange(selectedDate, weekStartDay), selectDate };
}
