import Svg, { Path } from 'react-native-svg';

interface PushpinIconProps {
  size: number;
  color: string;
  isFilled: boolean;
}

/** The `pin` of Ionicons is a map marker, and too thin to recognise at a badge's size. */
export function PushpinIcon({ size, color, isFilled }: PushpinIconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d="M7 2.5h10M12 15v7M8.5 2.5h7v7L19 13v2H5v-2l3.5-3.5z"
        fill={isFilled ? color : 'none'}
        stroke={color}
        strokeWidth={isFilled ? 2.4 : 1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
