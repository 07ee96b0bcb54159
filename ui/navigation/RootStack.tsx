import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect, type ReactNode } from 'react';
import { placeSelected } from '../../state/actions';
import { startForegroundWork } from '../../state/device/deviceThunks';
import { useAppDispatch } from '../../state/hooks';
import { ColorSchemeContext, useColors } from '../../theme/colorScheme';
import { CARD_RADIUS } from '../../theme/metrics';
import { useServices } from '../services';
import { showHome } from './navigation';

const MODAL_OPTIONS = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' } as const;
const SHEET_OPTIONS = {
  presentation: 'formSheet' as const,
  sheetAllowedDetents: [0.9],
  sheetGrabberVisible: true,
  sheetCornerRadius: CARD_RADIUS,
};

export function RootStack(): ReactNode {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);

  useEffect(() => dispatch(startForegroundWork()), [dispatch]);
  useEffect(
    () =>
      notifications.addTapListener((placeId) => {
        dispatch(placeSelected(placeId));
        showHome();
      }),
    [dispatch, notifications],
  );

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="places" options={MODAL_OPTIONS} />
        <Stack.Screen name="report" options={MODAL_OPTIONS} />
        <Stack.Screen name="compass" options={MODAL_OPTIONS} />
        <Stack.Screen name="share/[reportId]" options={MODAL_OPTIONS} />
        <Stack.Screen name="day/[date]" options={SHEET_OPTIONS} />
      </Stack>
    </>
  );
}
