import { useState } from 'react';
import { useGroup } from '../../hooks/useGroup';
import { useIsOffline } from '../../store/connection';
import { readDraft, writeDraft } from '../../store/drafts';
import { Button, Notice, Row, Stack, TextField } from '../ui';

const DRAFT = 'coach';

/** What is typed stays, on leaving the screen too, until the coach has answered it. */
export function QuestionBox({ chat: { ask, isBusy, problem } }) {
  const groupId = useGroup().id;
  const isOffline = useIsOffline();
  const [text, setText] = useState(() => readDraft(groupId, DRAFT) ?? '');

  function change(typed) {
    setText(typed);
    writeDraft(groupId, DRAFT, typed || undefined);
  }
  // The next question may have been started meanwhile.
  const onSent = () => readDraft(groupId, DRAFT) === text && change('');
  const send = () => ask({ text, onSent });

  return (
    <>
      <Notice isProblem text={problem} />
      <Notice icon="offline" text={isOffline && !problem && 'The coach needs a connection.'} />
      <Row>
        <Stack grow>
          <TextField
            bare
            label="Your question"
            placeholder="Ask a question"
            enterKeyHint="send"
            value={text}
            onChange={change}
            onSubmit={send}
          />
        </Stack>
        <Button label="Send" icon="send" isBusy={isBusy} onPress={send} />
      </Row>
    </>
  );
}
