import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ColorSchemeContext } from '../theme/colorScheme';
import { TimeButton } from '../ui/primitives/TimeButton';
import type { TimeFieldProps } from '../ui/services';

export function NativeTimeField({ onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const colorScheme = use(ColorSchemeContext);
  const pickerProps = {
    mode: 'time' as const,
    // Only the wall-clock time matters; a fixed date keeps daylight saving changes out of it.
    value: new Date(2001, 0, 10, 0, fieldProps.minuteOfDay),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getHours() * 60 + date.getMinutes()),
  };

  if (Platform.OS === 'android') {
    return (
      <TimeButton
        {...fieldProps}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: fieldProps.is24Hour })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant={colorScheme}
      accessibilityLabel={fieldProps.label}
    />
  );
}
