import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { modeSchema, type Attribution, type Mode } from '../../core/api/readingSchemas';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { TOUCH_TARGET } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';
import { Footnote } from '../primitives/TextBlocks';
import { Touchable } from '../primitives/Touchable';

interface ForecastFooterProps {
  attribution: Attribution;
  /** The values on screen; each of their modes is explained once. */
  values: readonly ({ mode: Mode | null } | null)[];
  note?: string;
}

export function ForecastFooter({ attribution: { text, url }, values, note }: ForecastFooterProps): ReactNode {
  const modes = modeSchema.options.filter((mode) => values.some((value) => value?.mode === mode));
  return (
    <View style={styles.footer}>
      {!!note && <Footnote>{note}</Footnote>}
      {modes.map((mode) => (
        <Footnote key={mode}>{forecastStrings.modeNotes[mode]}</Footnote>
      ))}
      {url ? (
        <Touchable role="link" onPress={() => void Linking.openURL(url)} style={styles.link}>
          <AppText variant="captionStrong" color="accent" isCentered>
            {text}
          </AppText>
        </Touchable>
      ) : (
        <Footnote>{text}</Footnote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 3 },
  link: { minHeight: TOUCH_TARGET, marginVertical: -8, justifyContent: 'center' },
});
