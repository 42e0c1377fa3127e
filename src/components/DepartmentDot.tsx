import { View } from 'react-native';

import { findNearestDepartmentColor } from '@/theme/departmentColors';

const SIZE = 8;

export function DepartmentDot({ color }: { color: string | null | undefined }) {
  const backgroundColor = findNearestDepartmentColor(color).color;
  return <View className="rounded-full" style={{ width: SIZE, height: SIZE, backgroundColor }} />;
}
