import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Chance } from '../../core/forecast/chance';
import { formatChance, VALUE_UNITS } from '../../core/i18n/formatValue';
import { AppText } from '../primitives/AppText';

/** A score's unit is set small, so that "100/100" fits wherever "100%" does. */
export function ValueText({
  chance,
  ...textProps
}: ComponentProps<typeof AppText> & { chance: Chance | null }): ReactNode {
  if (chance?.mode !== 'conditions') return <AppText {...textProps}>{formatChance(chance)}</AppText>;
  return (
    <AppText {...textProps}>
      {chance.value}
      <Text style={styles.unit}>{VALUE_UNITS.conditions}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({ unit: { fontSize: 9, letterSpacing: -0.3, fontVariant: ['proportional-nums'] } });
