// The library is large, so a browser fetches this module only when it needs it.
import { BlobSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';

export const pictureTrackOf = (file) =>
  new Input({
    source: new BlobSource(file),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  }).getPrimaryVideoTrack();
