import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../ui/services';

const IMAGE_WIDTH_PX = 1080;
const IMAGE_HEIGHT_PX = 1920;

async function isInstagramInstalled(): Promise<boolean> {
  if (Platform.OS === 'ios') return Linking.canOpenURL('instagram-stories://share');
  return (await Share.isPackageInstalled('com.instagram.android')).isInstalled;
}

/** Instagram accepts a story only with a Meta app id, so an empty `metaAppId` disables it. */
export function createSharing(metaAppId: string): Sharing {
  return {
    async captureCard(view) {
      // view-shot takes points on iOS and pixels on Android.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const size = { width: IMAGE_WIDTH_PX / pixelsPerUnit, height: IMAGE_HEIGHT_PX / pixelsPerUnit };
      const path = await captureRef(view, { ...size, format: 'jpg', quality: 0.95 });
      // iOS returns a bare path. The file name is random on both platforms, so it never reveals the place.
      return path.startsWith('file:') ? path : `file://${path}`;
    },
    openShareSheet: (imageUri) => shareAsync(imageUri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
    canShareToInstagram: async () => metaAppId !== '' && isInstagramInstalled(),
    async shareToInstagram(imageUri) {
      await Share.shareSingle({ social: Social.InstagramStories, appId: metaAppId, backgroundImage: imageUri });
    },
  };
}
