import { CLIP_LIMITS_TEXT, STROKES } from '@doubles/rules';
import { useClipUpload } from '../../hooks/videos/useClipUpload';
import { secondsText, strokeText } from '../../utils/clipText';
import { Button, Card, ListItem, Notice, Segmented, Stack, Text } from '../ui';
import { ProgressLine } from './ProgressLine';

const optionFor = (stroke) => ({ value: stroke, label: strokeText(stroke) });

export function ClipForm({ onUploaded }) {
  const { stroke, setStroke, clip, problem, progress, isUploading, choose, upload, cancel } =
    useClipUpload(onUploaded);

  if (isUploading) {
    return (
      <Card>
        <ProgressLine label="Uploading" share={progress} />
        <Button kind="secondary" label="Cancel upload" onPress={cancel} />
      </Card>
    );
  }
  return (
    <Stack>
      <Text kind="small" tone="muted">
        Film one stroke from the side, with your whole body in view and nobody else in the picture.
        A clip can be {CLIP_LIMITS_TEXT}. Only you can see it.
      </Text>
      <Segmented
        label="Stroke"
        options={STROKES.map(optionFor)}
        value={stroke}
        onChange={setStroke}
      />
      <Notice isProblem text={problem} />
      {clip ? (
        <>
          <Card list>
            <ListItem
              icon="video"
              title={clip.name}
              detail={clip.seconds && secondsText(clip.seconds)}
            >
              <Button
                kind="link"
                label="Change"
                accessibilityLabel="Change clip"
                onPress={choose}
              />
            </ListItem>
          </Card>
          <Button label="Upload for review" onPress={upload} />
        </>
      ) : (
        <Button icon="video" label="Choose a clip" onPress={choose} />
      )}
    </Stack>
  );
}
