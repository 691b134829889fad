import { isIos, nativeError } from './nativeModule';
import { phone } from './phone';

// The native record has every field, with null for what is unknown.
const ASSET = {
  assetId: null,
  type: 'image',
  uri: '',
  width: 0,
  height: 0,
  fileName: null,
  fileSize: null,
  mimeType: null,
  base64: null,
  exif: null,
  duration: null,
  ...(isIos ? { pairedVideoAsset: null } : { rotation: null }),
};

/** The native half of expo-image-picker. `phone.picked` is an asset, an Error, or null to cancel. */
export const imagePickerModule = {
  async launchImageLibraryAsync() {
    if (phone.picked instanceof Error) throw phone.picked;
    return { canceled: !phone.picked, assets: phone.picked && [{ ...ASSET, ...phone.picked }] };
  },
};

class Context {
  constructor(uri) {
    this.size = phone.images.get(uri);
  }

  resize({ width }) {
    this.size &&= { width, height: (this.size.height * width) / this.size.width };
    return this;
  }

  // The picture loads in the background, so only rendering tells that it could not.
  async renderAsync() {
    if (!this.size) throw nativeError('ERR_IMAGE_LOADING_FAILED', 'Could not load the image');
    const saveAsync = async ({ format }) => {
      const uri = `file:///cache/ImageManipulator/${phone.images.size}.${format}`;
      phone.images.set(uri, { ...this.size, format });
      return { uri, ...this.size, base64: null };
    };
    return { ...this.size, saveAsync, release() {} };
  }

  release() {}
}

/** The native half of expo-image-manipulator, over `phone.images`: sizes by address. */
export const imageManipulatorModule = { Context, manipulate: (uri) => new Context(uri) };
