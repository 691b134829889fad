import { addDays, localDay } from '@doubles/rules';
import { groupOfFour } from './support/api';
import { coldStart, launchApp, signInOnPhone } from './support/app';
import { isIos, nativeError } from './support/nativeModule';
import { phone } from './support/phone';

// The date picker's own JavaScript runs here, over its Android dialog and its iOS view.
const mockOpenDialog = jest.fn();
jest.unmock('@react-native-community/datetimepicker');
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const unreadable = (code) =>
  isIos
    ? nativeError(code, 'Failed to read picked media')
    : nativeError('ERR_FAILED_TO_READ_FILE', 'Failed to read a file');

describe('a photo', () => {
  const PHOTO = { uri: 'file:///cache/ImagePicker/1.heic', mimeType: 'image/heic' };
  const pickPhoto = (picked) => {
    coldStart();
    phone.picked = picked;
    return require('../src/services/device/photoPicker').pickPhoto();
  };

  test('becomes a small JPEG', async () => {
    phone.images.set(PHOTO.uri, { width: 3024, height: 3024 });
    const photo = await pickPhoto(PHOTO);
    expect(photo).toMatchObject({ name: 'photo.jpg', type: 'image/jpeg' });
    expect(phone.images.get(photo.uri)).toEqual({ width: 640, height: 640, format: 'jpeg' });
  });

  test('is nothing when the picker is closed', async () => {
    expect(await pickPhoto(null)).toBeNull();
  });

  test.each([
    ['read', unreadable('ERR_FAILED_TO_READ_IMAGE')],
    ['decoded', PHOTO],
  ])('that can’t be %s gets a sentence', async (_step, picked) => {
    await expect(pickPhoto(picked)).rejects.toMatchObject({
      isUserError: true,
      message: expect.stringMatching(/can’t be opened as a picture/),
    });
  });
});

describe('a clip', () => {
  const CLIP = {
    type: 'video',
    uri: 'file:///cache/ImagePicker/1.mov',
    fileName: 'IMG_1.MOV',
    fileSize: 9_000_000,
    mimeType: 'video/quicktime',
    // Milliseconds: a fraction on iOS, and whole on Android.
    duration: isIos ? 5001.666 : 5002,
  };
  const pickClip = (picked) => {
    coldStart();
    phone.picked = picked;
    return require('../src/services/device/clipPicker').pickClip();
  };

  test('is measured in seconds', async () => {
    expect(await pickClip(CLIP)).toMatchObject({
      uri: CLIP.uri,
      name: 'IMG_1.MOV',
      type: 'video/quicktime',
      seconds: expect.closeTo(5, 1),
    });
    await expect(pickClip({ ...CLIP, duration: 30_000 })).rejects.toThrow(/lasts 30 seconds/);
  });

  test('with no name, size or type can still be sent', async () => {
    const clip = await pickClip({ ...CLIP, fileName: null, fileSize: null, mimeType: null });
    expect(clip).toMatchObject({ name: 'Your clip', type: 'video/mp4' });
  });

  test('is nothing when the picker is closed, and a sentence when it fails', async () => {
    expect(await pickClip(null)).toBeNull();
    await expect(pickClip(unreadable('ERR_FAILED_TO_READ_VIDEO'))).rejects.toMatchObject({
      isUserError: true,
    });
  });
});

test('a date is the day on the phone’s clock, and closing the picker changes nothing', async () => {
  const { ann, path } = await groupOfFour();
  signInOnPhone(ann);
  const [{ id, endDate }] = await ann.call('get', `${path}/seasons`);
  phone.launchLink = `doublestennis://seasons/${id}`;
  const { tap, screen, fireEvent, waitFor } = launchApp();

  /** Both platforms keep the time of day, and answer with milliseconds. Null closes the picker. */
  async function choose(label, instant) {
    const timestamp = instant && Date.parse(instant);
    if (isIos) {
      const view = await screen.findByLabelText(label);
      if (!instant) return fireEvent(view, 'pickerDismiss');
      return fireEvent(view, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
    }
    mockOpenDialog.mockResolvedValue(
      instant
        ? { action: 'dateSetAction', timestamp, utcOffset: 0 }
        : { action: 'dismissedAction' },
    );
    await tap(new RegExp(`^${label}: `));
    return new Promise(setImmediate);
  }

  const startDate = addDays(localDay(new Date()), -100);
  await choose('First day', `${startDate}T23:59:00`);
  await choose('Last day', null);
  await tap('Save season');
  await waitFor(async () =>
    expect(await ann.call('get', `${path}/seasons`)).toMatchObject([{ startDate, endDate }]),
  );
});
