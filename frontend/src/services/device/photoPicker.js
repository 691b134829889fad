import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { userError } from '../../utils/errors';

const UPLOAD_WIDTH = 640;
// A JPEG would turn their transparent parts black. The server puts them on white.
const MAY_BE_TRANSPARENT = /png|webp|gif|avif|svg/;

/** Lets the player choose a picture, and shrinks it so that it uploads on a weak signal. */
export async function pickPhoto() {
  try {
    const picked = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
    if (picked.canceled) return null;
    const [asset] = picked.assets;
    const format = MAY_BE_TRANSPARENT.test(asset.mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
    const image = await ImageManipulator.manipulate(asset.uri)
      .resize({ width: UPLOAD_WIDTH })
      .renderAsync();
    const { uri } = await image.saveAsync({ format, compress: 0.85 });
    return {
      uri,
      name: format === SaveFormat.PNG ? 'photo.png' : 'photo.jpg',
      type: `image/${format}`,
    };
  } catch {
    throw userError('That file can’t be opened as a picture. Choose a JPEG or PNG.');
  }
}
