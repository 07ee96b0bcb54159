import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { selectStorageStatus } from '../../state/device/deviceSlice';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { StorageFailureScreen } from '../failures/StorageFailureScreen';
import { RootStack } from './RootStack';

/** Holds the splash screen until the first frame can show the stored reading. */
export function RootLayout(): ReactNode {
  const store = useAppStore();
  const storageStatus = useAppSelector(selectStorageStatus);
  const [areFontsLoaded, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
    Figtree_800ExtraBold,
  });
  const isLoaded = storageStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => void store.openStorage(), [store]);
  useEffect(() => {
    if (isLoaded) hideSplashScreen();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return storageStatus === 'failed' ? <StorageFailureScreen /> : <RootStack />;
}
