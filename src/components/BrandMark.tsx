import Svg, { Path, Rect } from 'react-native-svg';

import { useColorTokens } from '@/theme/useColorTokens';

const BELL_PATH =
  'M46 30h8a2.5 2.5 0 0 1 0 5h-1.5v4.15A22 22 0 0 1 72 61v1H28v-1a22 22 0 0 1 19.5-21.85V35H46a2.5 2.5 0 0 1 0-5ZM27 65h46a3 3 0 0 1 0 6H27a3 3 0 0 1 0-6Z';

export function BrandMark({ size = 72 }: { size?: number }) {
  const colors = useColorTokens();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={27} fill={colors.brandMark} />
      <Path d={BELL_PATH} fill={colors.onBrand} />
    </Svg>
  );
}
