import { View } from 'react-native';

import { useDepartmentShades } from '@/theme/departmentColors';

export function DepartmentDot({
  color,
  size = 8,
}: {
  color: string | null | undefined;
  size?: number;
}) {
  const backgroundColor = useDepartmentShades(color).strong;
  return <View className="rounded-full" style={{ width: size, height: size, backgroundColor }} />;
}
