import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDayAtTime } from '../../core/i18n/formatTime';
import { homeStrings } from '../../core/i18n/homeStrings';
import { isTemporaryPlace } from '../../core/places/place';
import { useAppDispatch } from '../../state/hooks';
import { pinChanged, temporaryPlaceClosed } from '../../state/session/sessionSlice';
import { createStylesHook } from '../../theme/colorScheme';
import { CARD_PADDING, TOUCH_TARGET } from '../../theme/metrics';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import type { PlacePageProps } from '../layout/PlacePager';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Row } from '../primitives/Row';
import { Touchable } from '../primitives/Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

function Banner({ icon, message, actionLabel, onPress }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.banner}>
      <Icon name={icon} size={17} weight="fill" />
      <AppText variant="captionStrong" style={styles.message}>
        {message}
      </AppText>
      <Touchable onPress={onPress} style={styles.action}>
        <AppText variant="control" color="accent" maxFontSizeMultiplier={1.4}>
          {actionLabel}
        </AppText>
      </Touchable>
    </Row>
  );
}

/** Labels a temporary place and a pinned interval, each with its way back. */
export function HomeBanners({ place }: PlacePageProps): ReactNode {
  const dispatch = useAppDispatch();
  const { pinnedInterval, nowMs, timeFormat } = usePlaceForecast(place);

  function returnToWorld(): void {
    router.navigate('/world');
    dispatch(temporaryPlaceClosed());
  }

  return (
    <>
      {isTemporaryPlace(place) && (
        <Banner
          icon="globe"
          message={homeStrings.temporaryPlace}
          actionLabel={homeStrings.backToWorld}
          onPress={returnToWorld}
        />
      )}
      {pinnedInterval && (
        <Banner
          icon="pin"
          message={homeStrings.formatPinned(formatDayAtTime(Date.parse(pinnedInterval.start), nowMs, timeFormat))}
          actionLabel={homeStrings.backToNow}
          onPress={() => dispatch(pinChanged(null))}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { paddingHorizontal: CARD_PADDING, borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.selected },
  message: { flex: 1 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
