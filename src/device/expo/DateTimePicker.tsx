import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useColorTokens } from '@/theme/useColorTokens';

import type { DateTimePickerProps } from '../DeviceServices';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' } as const;

function InlinePicker({ onValueChange, ...props }: DateTimePickerProps) {
  const { primary } = useColorTokens();
  return (
    <NativeDateTimePicker
      {...props}
      accentColor={primary}
      display={IOS_DISPLAY_BY_MODE[props.mode]}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, value) => onValueChange(value)}
    />
  );
}

/** The library's component reopens the dialog on each render, which resets the user's selection. */
function DialogPicker({ onValueChange, onDismiss, ...props }: DateTimePickerProps) {
  const [initialProps] = useState(props);
  const handleValueChange = useEffectEvent(onValueChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialProps,
      onValueChange: (_event, value) => handleValueChange(value),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(initialProps.mode);
  }, [initialProps]);

  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
