import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/services/portraits/types';

const PORTRAIT_WIDTH = 512;

export const libraryPhotoPicker: PhotoPicker = {
  async pickPortrait() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
    if (result.canceled) return undefined;
    const image = await ImageManipulator.manipulate(result.assets[0].uri)
      .resize({ width: PORTRAIT_WIDTH })
      .renderAsync();
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    return base64;
  },
};
