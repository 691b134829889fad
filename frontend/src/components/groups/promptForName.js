import { useForm } from '../../hooks/useForm';
import { closeSheet, openSheet } from '../../store/overlay';
import { Button, Notice, Stack, TextField } from '../ui';

function NameForm({ schema, field, label, hint, initial = '', submitLabel, onSubmit }) {
  const form = useForm({
    schema,
    initialValues: { [field]: initial },
    async onSubmit(values) {
      await onSubmit(values);
      closeSheet();
    },
  });
  return (
    <Stack>
      <TextField
        label={label}
        hint={hint}
        autoFocus
        autoCapitalize="words"
        onSubmit={form.submit}
        {...form.field(field)}
      />
      <Notice isProblem text={form.problem} />
      <Button label={submitLabel} isBusy={form.isBusy} onPress={form.submit} />
    </Stack>
  );
}

/** Opens a sheet with one name to type. It stays open, with what was typed, until that is saved. */
export const promptForName = ({ title, groupId, ...form }) =>
  openSheet({ title, groupId, content: <NameForm {...form} /> });
