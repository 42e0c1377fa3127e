import { View } from 'react-native';

import { findNearestDepartmentColor } from '@/theme/departmentColors';

export function DepartmentDot({
  color,
  size = 8,
}: {
  color: string | null | undefined;
  size?: number;
}) {
  const backgroundColor = findNearestDepartmentColor(color).color;
  return <View className="rounded-full" style={{ width: size, height: size, backgroundColor }} />;
}
