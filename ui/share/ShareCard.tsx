import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps, ReactNode, Ref } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { commonStrings } from '../../core/i18n/commonStrings';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatDateAndYear } from '../../core/i18n/formatTime';
import { formatChance, formatDirection } from '../../core/i18n/formatValue';
import { shareStrings } from '../../core/i18n/reportStrings';
import type { Report } from '../../core/reports/report';
import { useAppSelector } from '../../state/hooks';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { SKY_COLORS } from '../../theme/colors';
import { ColorSchemeContext } from '../../theme/colorScheme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { useObservedTime } from '../reports/useObservedTime';
import { useServices } from '../services';
import { SkyGradient } from '../sky/SkyCard';
import { SkyDiagram } from '../sky/SkyDiagram';

/** In points: a third of the image's 1080 × 1920 pixels. */
export const SHARE_CARD_SIZE = { width: 360, height: 640 };

const MAX_LARGE_HEADLINE_LENGTH = 35;

/** Keeps white text above 4.5:1 on a white photo. */
const SCRIM_COLORS = [`${SKY_COLORS.ground}E6`, `${SKY_COLORS.ground}B3`, `${SKY_COLORS.ground}00`] as const;

/** The card is an image, so it ignores the system text size. */
function CardText(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText allowFontScaling={false} {...props} />;
}

export function ShareCard({
  report,
  showsPlace,
  ref,
}: {
  report: Report;
  showsPlace: boolean;
  ref: Ref<View>;
}): ReactNode {
  const { photos } = useServices();
  const { directionFormat } = useAppSelector(selectDisplayFormat);
  const { date, time } = useObservedTime(report);
  const { id, shownValue, mode, card } = report;
  const headline = shareStrings.formatHeadline(showsPlace ? card.placeName : null, card.isNearPlace);
  const figures = [
    { label: forecastStrings.modes[mode], value: formatChance({ value: shownValue, mode }) },
    ...(card.sun
      ? [{ label: shareStrings.facing, value: formatDirection(card.sun.faceBearing, directionFormat) }]
      : []),
    { label: shareStrings.at, value: time },
  ];

  return (
    <ColorSchemeContext value="dark">
      <View ref={ref} collapsable={false} style={styles.card}>
        <SkyGradient style={styles.picture}>
          <SkyDiagram
            width={SHARE_CARD_SIZE.width}
            centerX={258}
            pointsPerDegree={6.6}
            sunElevation={card.sun?.elevation ?? 0}
          />
          {card.hasPhoto && (
            <Image source={{ uri: photos.getPhotoUri(id) }} fadeDuration={0} style={StyleSheet.absoluteFill} />
          )}
          <View style={styles.headline}>
            {card.hasPhoto && (
              <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.7, 1]} style={StyleSheet.absoluteFill} />
            )}
            <CardText variant="label" color="accent">
              {formatDateAndYear(date)}
            </CardText>
            <CardText variant={headline.length > MAX_LARGE_HEADLINE_LENGTH ? 'title' : 'display'} numberOfLines={4}>
              {headline}
            </CardText>
          </View>
        </SkyGradient>
        <Row style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View key={label} style={styles.figure}>
              <CardText variant="label" color="secondary">
                {label}
              </CardText>
              <CardText variant="title">{value}</CardText>
            </View>
          ))}
        </Row>
        <View style={styles.credits}>
          <Row gap={7}>
            <Icon name="rainbow" size={26} color="heading" weight="bold" />
            <CardText variant="figure">{commonStrings.appName}</CardText>
          </Row>
          <CardText variant="small" color="secondary">
            {card.attributionText}
          </CardText>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: { ...SHARE_CARD_SIZE, backgroundColor: SKY_COLORS.ground },
  picture: { flex: 1, overflow: 'hidden' },
  // The top padding clears the controls that Stories draws over an image.
  headline: { gap: 8, paddingHorizontal: 26, paddingTop: 60, paddingBottom: 64 },
  figures: { justifyContent: 'space-evenly', paddingVertical: 24 },
  figure: { alignItems: 'center', gap: 2 },
  credits: { alignItems: 'center', gap: 4, paddingBottom: 32 },
});
