import type { ReactNode } from 'react';
import { View } from 'react-native';
import { reportStrings } from '../../core/i18n/reportStrings';
import { createStylesHook } from '../../theme/colorScheme';
import { CARD_GAP, CARD_RADIUS, CARD_SHADOW } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { useServices } from '../services';

const OPTIONS = [
  { value: true, label: reportStrings.seen, icon: 'rainbow' },
  { value: false, label: reportStrings.notSeen, icon: 'cloud' },
] as const;

export function SightingChoice({
  seen,
  onChange,
}: {
  seen: boolean | null;
  onChange: (seen: boolean) => void;
}): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();

  function chooseOption(value: boolean): void {
    haptics.playSelection();
    onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={reportStrings.question} style={styles.options}>
      {OPTIONS.map(({ value, label, icon }) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={value === seen}
          onPress={() => chooseOption(value)}
          style={[styles.option, value === seen && styles.selectedOption]}
        >
          <Icon name={icon} size={60} color={value === seen ? 'accent' : 'secondary'} weight="duotone" />
          <AppText variant="figure" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  options: { flexDirection: 'row', gap: CARD_GAP },
  option: {
    flex: 1,
    minHeight: 164,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: 2.5,
    borderColor: colors.card,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
