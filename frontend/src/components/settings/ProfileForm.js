import { profileInput } from '@doubles/rules';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFreshUser } from '../../hooks/account/queries';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { pickPhoto } from '../../services/device/photoPicker';
import { useMe } from '../../store/account';
import { Page } from '../layout/Page';
import { Avatar, Button, FieldFrame, Notice, Row, Segmented, Text, TextField } from '../ui';

const HANDS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

const fieldsOf = (user) => ({ displayName: user.displayName ?? '', hand: user.hand ?? 'right' });

/** `onSave` gets only what was changed here, so that it undoes nothing done on another device. */
export function ProfileForm({ intro, action, submitLabel, onSave }) {
  const me = useMe();
  useFreshUser();
  // Undefined keeps the stored photo, and null removes it.
  const [photo, setPhoto] = useState(undefined);
  const choosePhoto = useAction('Couldn’t use that photo', async () =>
    setPhoto((await pickPhoto()) ?? photo),
  );
  const hasPhoto = photo === undefined ? Boolean(me.photoUrl) : Boolean(photo);

  const form = useForm({
    schema: profileInput,
    initialValues: fieldsOf(me),
    onSubmit(values) {
      const changed = Object.entries(values).filter(([name, value]) => value !== me[name]);
      return onSave({ ...Object.fromEntries(changed), photo });
    },
  });

  // A field that has not been edited here follows the account.
  const followed = useRef(fieldsOf(me));
  const follow = useEffectEvent((latest) => {
    for (const [name, value] of Object.entries(latest)) {
      const isUnedited = form.values[name] === followed.current[name];
      if (isUnedited && value !== form.values[name]) form.field(name).onChange(value);
    }
    followed.current = latest;
  });
  useEffect(() => follow(fieldsOf(me)), [me]);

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
