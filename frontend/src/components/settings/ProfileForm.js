import { profileInput } from '@doubles/rules';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { changeAccount, deletePhoto, uploadPhoto } from '../../services/api/account';
import { pickPhoto } from '../../services/device/photoPicker';
import { useMe } from '../../store/account';
import { updateUser } from '../../store/session';
import { Page } from '../layout/Page';
import { Avatar, Button, FieldFrame, Notice, Row, Segmented, Text, TextField } from '../ui';

const HANDS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

export function ProfileForm({ intro, action, submitLabel, onSaved }) {
  const me = useMe();
  // Undefined keeps the stored photo, and null removes it.
  const [photo, setPhoto] = useState(undefined);
  const choosePhoto = useAction('Couldn’t use that photo', async () =>
    setPhoto((await pickPhoto()) ?? photo),
  );
  const hasPhoto = photo === undefined ? Boolean(me.photoUrl) : Boolean(photo);

  const form = useForm({
    schema: profileInput,
    initialValues: { displayName: me.displayName ?? '', hand: me.hand ?? 'right' },
    async onSubmit(values) {
      if (photo) await uploadPhoto(photo);
      else if (photo === null) await deletePhoto();
      await updateUser(await changeAccount(values));
      onSaved?.();
    },
  });
  const hand = form.field('hand');

  return (
    <Page
      title="Your profile"
      action={action}
      refreshable={false}
      footer={<Button label={submitLabel} isBusy={form.isBusy} onPress={form.submit} />}
    >
      {intro && <Text tone="muted">{intro}</Text>}
      <Row gap="lg" wrap>
        <Avatar
          size={76}
          previewUri={photo?.uri}
          player={{
            displayName: form.values.displayName.trim(),
            photoUrl: hasPhoto && me.photoUrl,
          }}
        />
        <Button
          kind="secondary"
          icon="camera"
          label={hasPhoto ? 'Change photo' : 'Add a photo (optional)'}
          onPress={choosePhoto.run}
        />
        {hasPhoto && (
          <Button
            kind="dangerLink"
            label="Remove"
            accessibilityLabel="Remove photo"
            onPress={() => setPhoto(null)}
          />
        )}
      </Row>
      <TextField
        label="Your name"
        hint="As your group knows you."
        autoCapitalize="words"
        autoComplete="name"
        onSubmit={form.submit}
        {...form.field('displayName')}
      />
      <FieldFrame label="Dominant hand" error={hand.error}>
        <Segmented label="Dominant hand" options={HANDS} {...hand} />
      </FieldFrame>
      <Notice isProblem text={form.problem} />
    </Page>
  );
}
