import type { DepartmentRead } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';

interface DepartmentChipsProps {
  departments: DepartmentRead[];
  /** The label of the chip that clears the filter. */
  allLabel: string;
  value: string | undefined;
  onChange: (departmentId: string | undefined) => void;
}

/** Filters a list by department. */
export function DepartmentChips({ departments, allLabel, value, onChange }: DepartmentChipsProps) {
  return (
    <ChipRow>
      <Chip label={allLabel} isSelected={value === undefined} onPress={() => onChange(undefined)} />
      {departments.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
