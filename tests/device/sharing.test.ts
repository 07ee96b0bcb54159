import { Linking, PixelRatio, Platform, type View } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { createSharing } from '../../device/sharing';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { shareSingle: jest.fn(), isPackageInstalled: jest.fn() },
  Social: { InstagramStories: 'instagramstories' },
}));

describe('captureCard', () => {
  beforeEach(() => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    jest.mocked(captureRef).mockResolvedValue(Platform.OS === 'ios' ? '/cache/card.jpg' : 'file:///cache/card.jpg');
  });

  it('requests 1080 × 1920 pixels in the unit of the platform', async () => {
    await createSharing('').captureCard({} as View);

    const expectedSize = Platform.OS === 'ios' ? { width: 360, height: 640 } : { width: 1080, height: 1920 };
    expect(captureRef).toHaveBeenCalledWith({}, expect.objectContaining(expectedSize));
  });

  it('resolves with a file URI', async () => {
    expect(await createSharing('').captureCard({} as View)).toBe('file:///cache/card.jpg');
  });
});

it.each([
  ['123', true, true],
  ['123', false, false],
  ['', true, false],
])('with app id "%s" and Instagram installed %s offers Stories: %s', async (metaAppId, isInstalled, expected) => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(Platform.OS === 'ios' && isInstalled);
  jest
    .mocked(Share.isPackageInstalled)
    .mockResolvedValue({ isInstalled: Platform.OS === 'android' && isInstalled, message: '' });

  expect(await createSharing(metaAppId).canShareToInstagram()).toBe(expected);
});

it('passes the app id that shareSingle requires', async () => {
  await createSharing('123').shareToInstagram('file:///card.jpg');

  expect(Share.shareSingle).toHaveBeenCalledWith({
    social: 'instagramstories',
    appId: '123',
    backgroundImage: 'file:///card.jpg',
  });
});
