import { expect, it } from 'vitest';
import { runExpo } from './expoCli';

const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function listAndroidPermissions(mergeRule: 'remove' | undefined): string[] {
  return (manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

it('requests only the Android permissions that the app uses', () => {
  expect(listAndroidPermissions(undefined)).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
});

it.each(['ACTIVITY_RECOGNITION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'RECORD_AUDIO'])(
  'removes %s from the manifests of libraries',
  (permission) => {
    expect(listAndroidPermissions('remove')).toContain(permission);
  },
);

it('declares only the iOS permissions that the app uses, each with its own purpose text', () => {
  const purposes = Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')));

  expect(purposes).toEqual({
    // expo-dev-client adds this one, with a build phase that strips it from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('approximate location'),
    NSMotionUsageDescription: expect.stringContaining('compass'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('share card'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save Image'),
  });
});

it('declares no tracking in the iOS privacy manifest', () => {
  expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
});
