import { stat } from '@dr.pogodin/react-native-fs';
import { getExtension, getFileStem } from '@glowsmith/engine/files/paths';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FilePicker, PickedFile, PickOptions } from '../FilePicker';
import { convertUriToPath } from './fileUris';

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
    return Promise.all(
      (assets ?? []).map(({ fileName, uri }) =>
        describeCopy(`${getFileStem(fileName ?? uri)}.${getExtension(uri)}`, uri),
      ),
    );
  },
};
