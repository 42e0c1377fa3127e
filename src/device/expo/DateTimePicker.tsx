import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../DeviceServices';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' } as const;

export function DateTimePicker({ onValueChange, ...props }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...props}
      display={Platform.OS === 'ios' ? IOS_DISPLAY_BY_MODE[props.mode] : 'default'}
      onValueChange={(_event, value) => onValueChange(value)}
    />
  );
}
