import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStylesHook, useColors } from '../../theme/colorScheme';
import { LARGE_BUTTON_HEIGHT, PILL_RADIUS } from '../../theme/metrics';
import { DEFAULT_MAX_FONT_SCALE, FONT_FAMILIES } from '../../theme/typography';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './Row';

interface TextFieldProps extends PropsWithChildren<TextInputProps> {
  icon: IconName;
  'aria-label': string;
}

/** `children` sit at the trailing edge. */
export function TextField({ icon, children, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.field, isFocused && styles.focused]}>
      <Icon name={icon} size={20} color="body" />
      <TextInput
        {...inputProps}
        placeholderTextColor={colors.secondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        style={styles.input}
      />
      {children}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: LARGE_BUTTON_HEIGHT,
    paddingLeft: 15,
    paddingRight: 4,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.level1}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.heading,
  },
}));
