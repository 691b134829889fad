import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { userError } from '../api/client';

const UPLOAD_WIDTH = 640;

/** Lets the player choose a picture, and shrinks it to a JPEG that uploads on a weak signal. */
export async function pickPhoto() {
  try {
    const picked = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
    if (picked.canceled) return null;
    const image = await ImageManipulator.manipulate(picked.assets[0].uri)
      .resize({ width: UPLOAD_WIDTH })
      .renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return { uri, name: 'photo.jpg', type: 'image/jpeg' };
  } catch {
    throw userError('That file can’t be opened as a picture. Choose a JPEG or PNG.');
  }
}
