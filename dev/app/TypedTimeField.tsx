import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseMinuteOfDay } from '../../core/i18n/formatTime';
import { TextField } from '../../ui/primitives/TextField';
import { TimeButton } from '../../ui/primitives/TimeButton';
import type { TimeFieldProps } from '../../ui/services';

/** Stands in for the native time picker: press, then type HH:mm. */
export function TypedTimeField({ onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);

  function handleText(text: string): void {
    if (!/^([01]?\d|2[0-3]):[0-5]\d$/.test(text)) return;
    setIsEditing(false);
    onChange(parseMinuteOfDay(text.padStart(5, '0')));
  }

  if (!isEditing) return <TimeButton {...fieldProps} onPress={() => setIsEditing(true)} />;
  return (
    <View style={styles.field}>
      <TextField icon="clock" aria-label={fieldProps.label} placeholder="HH:mm" autoFocus onChangeText={handleText} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { width: 120 } });
