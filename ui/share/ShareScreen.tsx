import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shareStrings } from '../../core/i18n/reportStrings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectReport } from '../../state/reports/reportsSlice';
import { toastShown } from '../../state/session/sessionSlice';
import { NotFoundScreen } from '../failures/NotFoundScreen';
import { StackScreen } from '../layout/StackScreen';
import { Button } from '../primitives/Button';
import { ListCard } from '../primitives/Card';
import { SwitchRow } from '../primitives/SwitchRow';
import { useServices } from '../services';
import { SkyCard } from '../sky/SkyCard';
import { useAsyncResult } from '../useAsyncResult';
import { SHARE_CARD_SIZE, ShareCard } from './ShareCard';

const PREVIEW_HEIGHT_SHARE = 0.56;

export function ShareScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const report = useAppSelector((state) => selectReport(state, reportId));
  const instagramCheck = useAsyncResult(sharing.canShareToInstagram);
  const scale = (useWindowDimensions().height * PREVIEW_HEIGHT_SHARE) / SHARE_CARD_SIZE.height;
  const cardRef = useRef<View>(null);
  const [showsPlace, setShowsPlace] = useState(true);
  const [isSharing, setIsSharing] = useState(false);
  if (!report?.seen) return <NotFoundScreen />;

  async function shareCard(shareImage: (imageUri: string) => Promise<void>): Promise<void> {
    if (!cardRef.current) return;
    setIsSharing(true);
    try {
      await shareImage(await sharing.captureCard(cardRef.current));
    } catch {
      dispatch(toastShown({ message: shareStrings.failed }));
    }
    setIsSharing(false);
  }

  function shareStory(imageUri: string): Promise<void> {
    return sharing.shareToInstagram(imageUri).catch(() => sharing.openShareSheet(imageUri));
  }

  const hasInstagram = instagramCheck.status === 'loaded' && instagramCheck.result;
  const footer = (
    <>
      {hasInstagram && (
        <Button
          label={shareStrings.instagram}
          icon="instagram"
          variant="primary"
          isLarge
          isDisabled={isSharing}
          onPress={() => void shareCard(shareStory)}
        />
      )}
      <Button
        label={shareStrings.share}
        icon="share"
        variant={hasInstagram ? 'outline' : 'primary'}
        isLarge
        isDisabled={isSharing}
        onPress={() => void shareCard(sharing.openShareSheet)}
      />
    </>
  );

  return (
    <StackScreen title={shareStrings.title} isModal footer={footer}>
      <View style={styles.centered}>
        <SkyCard>
          <View
            style={[styles.centered, { width: SHARE_CARD_SIZE.width * scale, height: SHARE_CARD_SIZE.height * scale }]}
          >
            {/* The wrapper is scaled, so that the card itself is captured at full size. */}
            <View style={{ transform: [{ scale }] }}>
              <ShareCard ref={cardRef} report={report} showsPlace={showsPlace} />
            </View>
          </View>
        </SkyCard>
      </View>
      {report.card.placeName !== null && (
        <ListCard>
          <SwitchRow icon="mapPin" title={shareStrings.showPlace} isOn={showsPlace} onChange={setShowsPlace} />
        </ListCard>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
