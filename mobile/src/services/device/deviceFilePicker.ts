import { stat, unlink } from '@dr.pogodin/react-native-fs';
import { JPEG_QUALITY } from '@glowsmith/engine/assets/images/ImageResizer';
import { getExtension, getFileStem } from '@glowsmith/engine/files/paths';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FilePicker, PickedFile, PickOptions } from '../FilePicker';
import { convertUriToPath } from './fileUris';

const IMPORTABLE_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

/** Providers may omit the size, or report that of the original, so the copy is measured. */
async function describeCopy(name: string, uri: string): Promise<PickedFile> {
  const path = convertUriToPath(uri);
  return { name, path, sizeBytes: (await stat(path)).size };
}

async function pickDocumentsOfType(
  type: string,
  { allowsMultiple }: PickOptions,
): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type,
    multiple: allowsMultiple,
    copyToCacheDirectory: true,
  });
  return Promise.all((assets ?? []).map(({ name, uri }) => describeCopy(name, uri)));
}

/** Replaces the picker's copy with an upright JPEG or PNG, and returns the URI of that. */
async function convertImage(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const result = await image
      .saveAsync({ format, compress: JPEG_QUALITY })
      .finally(() => image.release());
    await unlink(convertUriToPath(uri));
    return result.uri;
  } finally {
    context.release();
  }
}

/** Android copies a HEIC photo unchanged to a file named `.jpeg`, so only `mimeType` tells its format. */
async function describeImage({ fileName, uri, mimeType }: ImagePickerAsset): Promise<PickedFile> {
  const format = /^image\/(gif|bmp)$/.test(mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  const isImportable = !mimeType || IMPORTABLE_MIME_TYPES.includes(mimeType);
  // An image that the phone cannot decode goes on unchanged, so that import reports it by name.
  const copyUri = isImportable ? uri : await convertImage(uri, format).catch(() => uri);
  return describeCopy(`${getFileStem(fileName ?? uri)}.${getExtension(copyUri)}`, copyUri);
}

export const deviceFilePicker: FilePicker = {
  pickDocuments: (options) => pickDocumentsOfType('*/*', options),
  async pickImages(options) {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return pickDocumentsOfType('image/*', options);
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: options.allowsMultiple,
      // A lower quality makes Android compress the image again.
      quality: 1,
      // iOS then converts HEIC photos to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    // One at a time, because a decoded photo can take 200 MB.
    const files: PickedFile[] = [];
    for (const asset of assets ?? []) files.push(await describeImage(asset));
    return files;
  },
};
