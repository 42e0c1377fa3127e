import { useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/Avatar';

const MIN_WINDOW_HEIGHT = 720;

/** Omitted on a short screen, where the keypad needs the room. */
export function MemberAvatar({ name }: { name: string }) {
  return useWindowDimensions().height < MIN_WINDOW_HEIGHT ? null : <Avatar name={name} size={56} />;
}
