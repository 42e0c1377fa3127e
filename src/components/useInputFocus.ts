import { useState } from 'react';
import type { TextInputProps } from 'react-native';

/** Tracks the focus of the TextInput that receives `focusProps`. */
export function useInputFocus({ value, selectTextOnFocus, onFocus, onBlur }: TextInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const focusProps: TextInputProps = {
    // Android selects again at the first layout after the focus, which can follow a typed digit.
    selectTextOnFocus: selectTextOnFocus && !isFocused && value !== '',
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return { isFocused, focusProps };
}
