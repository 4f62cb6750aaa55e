import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { ATTACHMENT_TYPES } from '@fernleaf/contract';

import type { Pickers } from '../pickers';

export const pickers: Pickers = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ type: [...ATTACHMENT_TYPES] });
    const [file] = assets ?? [];
    return file ? { uri: file.uri, name: file.name } : null;
  },

  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 0.8,
      // Makes iOS hand over a JPEG where the library holds HEIC.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const [photo] = assets ?? [];
    if (!photo) return null;
    return { uri: photo.uri, name: (photo.fileName ?? 'photo.jpg').replace(/\.hei[cf]$/i, '.jpg') };
  },
};
