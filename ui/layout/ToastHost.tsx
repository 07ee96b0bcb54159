import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { commonStrings } from '../../core/i18n/commonStrings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { addPlace } from '../../state/places/placeThunks';
import { selectToast, toastDismissed } from '../../state/session/sessionSlice';
import { createStylesHook } from '../../theme/colorScheme';
import { FADE_DURATION_MS, FLOATING_SHADOW, GUTTER, TOUCH_TARGET } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';

const TOAST_DURATION_MS = 6000;

/** Each screen has its own host, because an iOS modal would cover one at the root. */
export function ToastHost(position: { top: number } | { bottom: number }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const toast = useAppSelector((state) => (isFocused ? selectToast(state) : null));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  function undoDeletion(): void {
    dispatch(toastDismissed());
    if (toast?.undo) dispatch(addPlace(toast.undo));
  }

  if (!toast) return null;
  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={[styles.toast, position]}>
      <AppText variant="rowMedium" color="card" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.undo && (
        <Touchable onPress={undoDeletion} style={styles.undo}>
          <AppText variant="rowStrong" color="level1">
            {commonStrings.undo}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 18,
    borderRadius: 20,
    backgroundColor: colors.heading,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: 15 },
  undo: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: 16 },
}));
