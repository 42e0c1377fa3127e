import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useActiveVenue } from '@/store/activeVenue';

import { createShiftSchema, type ShiftFormValues } from './shiftForm';

export function useShiftForm(defaultValues: ShiftFormValues) {
  const { timezone } = useActiveVenue().venue;
  return useForm({ defaultValues, resolver: zodResolver(createShiftSchema(timezone)) });
}

export type ShiftForm = ReturnType<typeof useShiftForm>;
