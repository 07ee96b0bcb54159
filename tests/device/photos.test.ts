import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photos } from '../../device/photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

async function storePickedPhoto(): Promise<File> {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write('photo');
  await photos.storePhoto('report', pickedFile.uri);
  return pickedFile;
}

it('resolves with null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto()).toBeNull();
});

it('keeps a stored photo when the cache is emptied', async () => {
  (await storePickedPhoto()).delete();

  expect(await new File(photos.getPhotoUri('report')).text()).toBe('photo');
});

it('deletes stored photos', async () => {
  await storePickedPhoto();

  photos.deleteAllPhotos();

  expect(new File(photos.getPhotoUri('report')).exists).toBe(false);
});
