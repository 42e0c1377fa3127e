import { useTranslation } from 'react-i18next';

import type { DepartmentRead, SopRead } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

import { isUnread, type SopFilter } from './sopFilters';

interface FilterOption {
  filter: SopFilter;
  label: string;
  dotColor?: string;
  isShown: boolean;
}

interface SopFilterChipsProps {
  sops: SopRead[];
  departments: DepartmentRead[];
  value: SopFilter;
  onChange: (filter: SopFilter) => void;
}

export function SopFilterChips({ sops, departments, value, onChange }: SopFilterChipsProps) {
  const { t } = useTranslation('sops');
  const { member } = useActiveVenue();
  const isManager = useHasRole('manager');
  const unreadCount = sops.filter((sop) => isUnread(sop, member)).length;
  const options: FilterOption[] = [
    { filter: 'all', label: t('library.all'), isShown: true },
    {
      filter: 'unread',
      label: t('library.unreadFilter', { count: unreadCount }),
      isShown: unreadCount > 0,
    },
    ...departments.map(({ id, name, color }) => ({
      filter: id,
      label: name,
      dotColor: color,
      isShown: sops.some((sop) => sop.departmentId === id && !sop.archived),
    })),
    {
      filter: 'archived',
      label: t('library.archived'),
      isShown: isManager && sops.some((sop) => sop.archived),
    },
  ];
  return (
    <ChipRow>
      {options
        .filter(({ filter, isShown }) => isShown || filter === value)
        .map(({ filter, label, dotColor }) => (
          <Chip
            key={filter}
            label={label}
            dotColor={dotColor}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
    </ChipRow>
  );
}
