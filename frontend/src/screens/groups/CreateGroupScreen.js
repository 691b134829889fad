import { localDay, newGroupInput } from '@doubles/rules';
import { useEffect } from 'react';
import { Page } from '../../components/layout/Page';
import { Button, Notice, Text, TextField } from '../../components/ui';
import { useCreateGroup } from '../../hooks/groups/queries';
import { useForm } from '../../hooks/useForm';
import { useRescuedValues } from '../../hooks/useRescuedValues';
import { useToday } from '../../hooks/useToday';
import { goHome } from '../../utils/goHome';
import { track } from '../../store/analytics';

export function CreateGroupScreen({ navigation }) {
  const today = useToday();
  const createGroup = useCreateGroup();
  const [rescued, remember] = useRescuedValues('newGroup');
  const form = useForm({
    schema: newGroupInput,
    initialValues: rescued ?? { name: '', seasonName: `${today.slice(0, 4)} season`, today },
    async onSubmit(values) {
      await createGroup({ ...values, today: localDay(new Date()) });
      track('group_created');
      goHome(navigation, 'Invite');
    },
  });
  useEffect(() => remember(form.values));

  return (
    <Page
      title="Create a group"
      refreshable={false}
      footer={<Button label="Create group" isBusy={form.isBusy} onPress={form.submit} />}
    >
      <Text tone="muted">You’ll be its admin, with an invitation to drop in the group chat.</Text>
      <TextField
        label="Group name"
        placeholder="Monday Group"
        autoFocus
        autoCapitalize="words"
        onSubmit={form.submit}
        {...form.field('name')}
      />
      <TextField
        label="First season"
        hint="It runs for a year from today. You can change the dates later."
        onSubmit={form.submit}
        {...form.field('seasonName')}
      />
      <Notice isProblem text={form.problem} />
    </Page>
  );
}
