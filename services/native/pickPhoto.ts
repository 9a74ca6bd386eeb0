import type { ImageLibraryOptions, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPick } from '../device';

const LONGEST_SIDE_PIXELS = 1600;

const OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: LONGEST_SIDE_PIXELS,
  maxHeight: LONGEST_SIDE_PIXELS,
  // Below 1, both platforms re-encode HEIC, which the server cannot read, as JPEG.
  quality: 0.9,
  // iOS asks for photo access only when this is set.
  includeExtra: true,
};

export async function pickPhoto(openLibrary: typeof launchImageLibrary): Promise<PhotoPick> {
  const { didCancel, errorCode, assets } = await openLibrary(OPTIONS);
  if (didCancel) {
    return { outcome: 'cancelled' };
  }
  const photo = assets?.[0];
  if (!photo?.uri) {
    return { outcome: errorCode === 'permission' ? 'refused' : 'failed' };
  }
  const form = new FormData();
  // Android refuses to send a part that has no type.
  form.append('file', { uri: photo.uri, name: 'photo', type: photo.type ?? 'image/jpeg' });
  return { outcome: 'picked', form };
}
