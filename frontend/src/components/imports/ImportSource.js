import { useState } from 'react';
import { useSpreadsheetSource } from '../../hooks/imports/useSpreadsheetSource';
import { Button, Hero, Stack, Text, TextField } from '../ui';
import { TemplateButton } from './TemplateButton';

/** Picks a file or takes pasted cells. `pasted` is kept by the screen, so that Back loses nothing. */
export function ImportSource({ pasted, onPastedChange, onFile }) {
  const { choose, paste } = useSpreadsheetSource(onFile);
  const [isPasting, setIsPasting] = useState(pasted !== '');
  return (
    <Stack>
      <Hero eyebrow="Your history" title="Bring the old spreadsheet">
        <Text kind="small" tone="heroMuted">
          An Excel or CSV file, just as it is, with one doubles match in each row. You’ll see what
          was understood before anything is added.
        </Text>
      </Hero>
      <Button
        kind={isPasting ? 'secondary' : 'primary'}
        icon="upload"
        label="Choose a file"
        onPress={choose}
      />
      {isPasting ? (
        <>
          <TextField
            label="Cells from your spreadsheet"
            hint="Copy the header row along with the matches."
            multiline
            rows={5}
            textAlignVertical="top"
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            value={pasted}
            onChange={onPastedChange}
          />
          <Button label="Read the cells" disabled={!pasted.trim()} onPress={() => paste(pasted)} />
        </>
      ) : (
        <Button
          kind="secondary"
          icon="copy"
          label="Paste cells"
          onPress={() => setIsPasting(true)}
        />
      )}
      <TemplateButton />
    </Stack>
  );
}
