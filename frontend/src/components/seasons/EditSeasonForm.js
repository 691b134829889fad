import { newSeasonInput } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useChangeSeason, useSeasonPreview } from '../../hooks/seasons/queries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { Page } from '../layout/Page';
import { Button, Notice, Text } from '../ui';
import { DeleteSeasonButton } from './DeleteSeasonButton';
import { SeasonFields } from './SeasonFields';
import { SeasonOverlaps } from './SeasonOverlaps';
import { SeasonStatus } from './SeasonStatus';

export function EditSeasonForm({ season }) {
  const navigation = useNavigation();
  const change = useChangeSeason();
  const { id, name, startDate, endDate } = season;
  const form = useForm({
    schema: newSeasonInput,
    initialValues: { name, startDate, endDate },
    async onSubmit(values) {
      await change({ id, ...values });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const preview = useSeasonPreview(form.values).data;

  return (
    <Page
      title="Edit season"
      refreshable={false}
      footer={<Button label="Save season" isBusy={form.isBusy} onPress={form.submit} />}
    >
      <SeasonFields form={form} />
      <Text kind="small" tone="muted">
        Its table counts the matches played on these days, both included. Ratings don’t depend on
        seasons.
      </Text>
      <SeasonOverlaps preview={preview} exceptId={id} />
      <Notice isProblem text={form.problem} />
      <SeasonStatus season={season} />
      <DeleteSeasonButton season={season} />
    </Page>
  );
}
