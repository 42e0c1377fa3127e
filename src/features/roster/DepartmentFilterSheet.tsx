import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { CheckRow } from '@/components/CheckRow';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { ListSkeleton } from '@/components/Skeleton';
import { useDepartments } from '@/features/venues/useDepartments';

interface DepartmentFilterSheetProps {
  value: string | undefined;
  onChange: (departmentId: string | undefined) => void;
  onClose: () => void;
}

export function DepartmentFilterSheet({ value, onChange, onClose }: DepartmentFilterSheetProps) {
  const { t } = useTranslation('roster');
  const query = useDepartments();
  return (
    <BottomSheet title={t('filter.title')} onClose={onClose}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(departments) => (
          <RowGroup>
            {[{ id: undefined, name: t('filter.all') }, ...departments].map(({ id, name }) => (
              <CheckRow
                key={id ?? 'all'}
                role="radio"
                title={name}
                isChecked={id === value}
                onPress={() => {
                  onChange(id);
                  onClose();
                }}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </BottomSheet>
  );
}
