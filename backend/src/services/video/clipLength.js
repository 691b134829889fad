import { secondsOfTrack } from '@doubles/rules';
import { FilePathSource, Input, Logging, LogLevel, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';

// Its remarks on odd uploads would land in the server's log as plain text.
Logging.level = LogLevel.Silent;

// Not ALL_FORMATS: that includes playlists, which make the reader open other files.
const CAMERA_FORMATS = [MP4, QTFF, WEBM, MATROSKA];

/** A file's `mediaType` and the `seconds` of its picture track, or null when it isn't video. */
export async function inspectClip(path) {
  const input = new Input({ source: new FilePathSource(path), formats: CAMERA_FORMATS });
  try {
    const seconds = await secondsOfTrack(await input.getPrimaryVideoTrack());
    return seconds && { seconds, mediaType: (await input.getFormat()).mimeType };
  } catch (error) {
    // A fault of the disk is ours, and says nothing about the file.
    if (error.syscall) throw error;
    return null;
  } finally {
    input.dispose();
  }
}

export const readClipSeconds = async (path) => (await inspectClip(path))?.seconds ?? null;
