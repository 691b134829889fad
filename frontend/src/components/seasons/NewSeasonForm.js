import { addDays, isDay, newSeasonInput, openSeasonOn, yearEndFrom } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useGroupWrite } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import { errorMessageOf } from '../../services/api/client';
import { changeSeason, postSeason } from '../../services/api/seasons';
import { showAlert } from '../../store/overlay';
import { fullDayText } from '../../utils/dayText';
import { Page } from '../layout/Page';
import { Button, Card, ListItem, Notice } from '../ui';
import { SeasonFields } from './SeasonFields';

/** The open season that one starting on `day` would cut into. */
function seasonUnderWay(seasons, day) {
  const earlier = seasons.filter((season) => season.startDate < day);
  return isDay(day) ? openSeasonOn(earlier, day) : null;
}

export function NewSeasonForm({ seasons }) {
  const navigation = useNavigation();
  const today = useToday();
  const add = useGroupWrite(postSeason);
  const change = useGroupWrite(changeSeason);
  const [idToEnd, setIdToEnd] = useState(null);

  // The new season exists by now, so a failure here must not invite a second "Create season".
  const endEarly = ({ id, name }, endDate) =>
    change({ id, endDate }).catch((error) => {
      showAlert(`${name} keeps its dates`, `The new season is saved. ${errorMessageOf(error)}`);
    });

  const form = useForm({
    schema: newSeasonInput,
    initialValues: { name: '', startDate: today, endDate: yearEndFrom(today) },
    async onSubmit(values) {
      const previous = seasonUnderWay(seasons, values.startDate);
      await add(values);
      if (previous?.id === idToEnd) await endEarly(previous, addDays(values.startDate, -1));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const current = seasonUnderWay(seasons, form.values.startDate);
  const endsCurrent = current?.id === idToEnd;

  return (
    <Page
      title="New season"
      refreshable={false}
      footer={<Button label="Create season" isBusy={form.isBusy} onPress={form.submit} />}
    >
      <SeasonFields form={form} />
      {current && (
        <Card list>
          <ListItem
            role="checkbox"
            aria-checked={endsCurrent}
            icon={endsCurrent ? 'ticked' : 'unticked'}
            title={`End ${current.name} on ${fullDayText(addDays(form.values.startDate, -1))}`}
            detail="Otherwise both count the matches on the days that they share."
            onPress={() => setIdToEnd(endsCurrent ? null : current.id)}
          >
            {null}
          </ListItem>
        </Card>
      )}
      <Notice isProblem text={form.problem} />
    </Page>
  );
}
