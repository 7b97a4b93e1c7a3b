import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

const MAX_SIDE_PIXELS = 640;
const JPEG_QUALITY = 0.8;

export async function pickPhoto() {
  const permission = await requestMediaLibraryPermissionsAsync();
  if (!permission.granted) {
    return { status: 'denied' };
  }
  try {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
    if (result.canceled) {
      return { status: 'cancelled' };
    }
    return { status: 'picked', uri: await createSquareJpeg(result.assets[0].uri) };
  } catch (cause) {
    throw new Error('That photo couldn’t be opened. Try another one.', { cause });
  }
}

/** Encoding again also converts HEIC and drops the location tags. */
async function createSquareJpeg(uri) {
  // The decoded image is upright, whereas the picker can report the size before rotation.
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const side = Math.min(image.width, image.height);
  const square = await ImageManipulator.manipulate(image)
    .crop({
      originX: Math.floor((image.width - side) / 2),
      originY: Math.floor((image.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: Math.min(side, MAX_SIDE_PIXELS) })
    .renderAsync();
  const file = await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return file.uri;
}
