import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoStore } from '../core/sources/deviceSources';

/** Resolved on each use, because the documents path changes when iOS updates the app. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'report-photos');
}

function getPhotoFile(reportId: string): File {
  return new File(getPhotoDirectory(), `${reportId}.jpg`);
}

export const photos: PhotoStore = {
  async pickPhoto() {
    // The system picker needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 0.8 });
    return assets?.[0]?.uri ?? null;
  },
  async storePhoto(reportId, temporaryUri) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).copy(getPhotoFile(reportId), { overwrite: true });
  },
  getPhotoUri: (reportId) => getPhotoFile(reportId).uri,
  deleteAllPhotos() {
    const pickerCache = new Directory(Paths.cache, 'ImagePicker');
    for (const directory of [getPhotoDirectory(), pickerCache]) {
      if (directory.exists) directory.delete();
    }
  },
};
