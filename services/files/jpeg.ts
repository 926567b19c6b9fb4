import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** About 250 dots per inch on a spell card. */
const PRINTED_IMAGE_WIDTH = 600;

/** A PDF embeds a JPEG as it is, but stores a WebP as a bitmap many times its size. */
export async function convertToJpegDataUri(imageUri: string): Promise<string> {
  const image = await ImageManipulator.manipulate(imageUri).resize({ width: PRINTED_IMAGE_WIDTH }).renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true });
  return `data:image/jpeg;base64,${base64}`;
}
