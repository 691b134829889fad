import { useState } from 'react';
import { useGroup } from '../../hooks/useGroup';
import { readDraft } from '../../store/drafts';
import { Button, Notice } from '../ui';
import { MatchForm } from './MatchForm';

/** The form for a correction. It opens on the match as it stands, and offers any changes left unsaved. */
export function EditForm({ form, onSaved, children }) {
  const groupId = useGroup().id;
  const { id, clientId } = form.original;
  const [unsaved, setUnsaved] = useState(() => readDraft(groupId, id));

  function bringBack() {
    form.change(() => unsaved);
    setUnsaved(null);
  }

  return (
    <MatchForm
      title="Edit match"
      form={form}
      clientId={clientId}
      buttons={
        <Button
          grow
          label="Save changes"
          isBusy={form.isBusy}
          onPress={() => form.submit(onSaved)}
        />
      }
    >
      {unsaved && (
        <Notice
          text="You left some changes unsaved last time. The match is shown without them."
          action={{ label: 'Bring my changes back', onPress: bringBack }}
        />
      )}
      {children}
    </MatchForm>
  );
}
