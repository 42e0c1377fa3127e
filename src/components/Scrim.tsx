import { Pressable } from 'react-native';

/** Dims the screen behind a sheet or dialog. Screen readers use the visible close button instead. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      className="absolute inset-0 bg-scrim"
    />
  );
}
