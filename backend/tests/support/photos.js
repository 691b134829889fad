import sharp from 'sharp';

/** A JPEG as a phone's camera makes it, with the place where it was taken. */
export const cameraPhoto = () =>
  sharp({ create: { width: 900, height: 600, channels: 3, background: '#1c5a3c' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 26/1 0/1' } })
    .jpeg()
    .toBuffer();

export function photoForm(bytes, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
