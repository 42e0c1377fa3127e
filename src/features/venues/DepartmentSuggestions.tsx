import { useTranslation } from 'react-i18next';

import type { DepartmentRead } from '@/api/generated';
import { createDepartmentMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useActiveVenue } from '@/store/activeVenue';

import { getUnusedColor } from './getUnusedColor';

const COMMON_KEYS = ['kitchen', 'frontOfHouse', 'bar'] as const;
const HOTEL_KEYS = [...COMMON_KEYS, 'housekeeping', 'reception'] as const;

/** Adds, in one tap, each usual department that the venue does not have yet. */
export function DepartmentSuggestions({ departments }: { departments: DepartmentRead[] }) {
  const { t } = useTranslation('venues');
  const { venue } = useActiveVenue();
  const { addRecordId, clearRecordIds } = useRecordIds();
  const creation = useApiMutation({
    ...createDepartmentMutation(),
    topics: ['venues'],
    successMessage: ({ name }) => t('departments.saved', { name }),
    onSuccess: clearRecordIds,
  });
  const existingNames = departments.map(({ name }) => name.toLowerCase());
  const suggestedNames = (venue.type === 'hotel' ? HOTEL_KEYS : COMMON_KEYS)
    .map((key) => t(`departments.suggestions.${key}`))
    .filter((name) => !existingNames.includes(name.toLowerCase()));

  // Each suggestion has its own colour, since the next tap can come before the refetch.
  function addDepartment(name: string, index: number) {
    creation.mutate({ body: addRecordId({ name, color: getUnusedColor(departments, index) }) });
  }

  if (suggestedNames.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('departments.suggestionsTitle')} variant="overline" />
      <ChipRow isWrapped>
        {suggestedNames.map((name, index) => (
          <Chip key={name} label={name} icon="add" onPress={() => addDepartment(name, index)} />
        ))}
      </ChipRow>
    </>
  );
}
