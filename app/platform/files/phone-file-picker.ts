import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { UserFacingError } from '../api/errors';
import {
  assertFileSize,
  type FilePicker,
  type PickedFile,
  type SizeLimit,
} from './file-picker';

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  // Below 1, Android re-encodes HEIC and WebP as JPEG or PNG.
  quality: 0.8,
  // iOS returns a library photo as HEIC unless asked for this representation.
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The pickers return a copy in the app's cache, which is deleted once read. */
async function consumeCopy(
  uri: string,
  name: string,
  limit: SizeLimit,
): Promise<PickedFile> {
  const file = new File(uri);
  try {
    assertFileSize(file.size, limit);
    return { name, content: await file.bytes() };
  } finally {
    file.delete();
  }
}

async function takePhoto(): Promise<ImagePickerResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted)
    throw new UserFacingError(
      'The camera permission was denied',
      'Permita o acesso à câmera nos ajustes do aparelho.',
    );
  return launchCameraAsync(PHOTO_OPTIONS);
}

export const phoneFilePicker: FilePicker = {
  async pickFile(contentTypes, limit) {
    const { assets } = await getDocumentAsync({
      type: contentTypes,
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    return asset && consumeCopy(asset.uri, asset.name, limit);
  },
  async pickPhoto(source, limit) {
    const { assets } =
      source === 'camera'
        ? await takePhoto()
        : await launchImageLibraryAsync(PHOTO_OPTIONS);
    const asset = assets?.[0];
    return asset && consumeCopy(asset.uri, 'Foto', limit);
  },
};
