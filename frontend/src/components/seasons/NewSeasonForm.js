import { addDays, isDay, newSeasonInput, openSeasonOn, yearEndFrom } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useAddSeason,
  useChangeSeason,
  useFirstFreeDay,
  useSeasonPreview,
} from '../../hooks/seasons/queries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import { showAlert } from '../../store/overlay';
import { fullDayText } from '../../utils/dayText';
import { errorMessageOf } from '../../utils/errors';
import { matchesText } from '../../utils/numberText';
import { Page } from '../layout/Page';
import { Button, Card, ListItem, Notice, QueryView, Text } from '../ui';
import { SeasonFields } from './SeasonFields';
import { SeasonOverlaps } from './SeasonOverlaps';

/** The open season that one starting on `day` would cut into. */
function seasonUnderWay(seasons, day) {
  const earlier = seasons.filter((season) => season.startDate < day);
  return isDay(day) ? openSeasonOn(earlier, day) : null;
}

function endingText(season, preview) {
  const lost = preview?.overlaps.find(({ seasonId }) => seasonId === season.id)?.matchesFromStart;
  if (lost === undefined) return 'It would count no matches after that day.';
  return lost === 0
    ? 'It keeps all of its matches.'
    : `It would lose ${matchesText(lost)} played after that day.`;
}

function Form({ seasons, firstDay, today }) {
  const navigation = useNavigation();
  const add = useAddSeason();
  const change = useChangeSeason();
  const [idToEnd, setIdToEnd] = useState(null);

  // The new season exists by now, so a failure here must not invite a second "Create season".
  const endEarly = ({ id, name }, endDate) =>
    change({ id, endDate }).catch((error) => {
      showAlert(`${name} keeps its dates`, `The new season is saved. ${errorMessageOf(error)}`);
    });

  const form = useForm({
    schema: newSeasonInput,
    initialValues: { name: '', startDate: firstDay, endDate: yearEndFrom(firstDay) },
    async onSubmit(values) {
      const previous = seasonUnderWay(seasons, values.startDate);
      await add(values);
      if (previous?.id === idToEnd) await endEarly(previous, addDays(values.startDate, -1));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const { startDate } = form.values;
  const preview = useSeasonPreview(form.values).data;
  const current = seasonUnderWay(seasons, startDate);
  const endsCurrent = current?.id === idToEnd;

  return (
    <Page
      title="New season"
      refreshable={false}
      footer={<Button label="Create season" isBusy={form.isBusy} onPress={form.submit} />}
    >
      <SeasonFields form={form} />
      {startDate === firstDay && firstDay > today && (
        <Text kind="small" tone="muted">
          It starts after the last match that another season counts.
        </Text>
      )}
      {current && (
        <Card list>
          <ListItem
            role="checkbox"
            aria-checked={endsCurrent}
            icon={endsCurrent ? 'ticked' : 'unticked'}
            title={`End ${current.name} on ${fullDayText(addDays(startDate, -1))}`}
            detail={endingText(current, preview)}
            onPress={() => setIdToEnd(endsCurrent ? null : current.id)}
          >
            {null}
          </ListItem>
        </Card>
      )}
      {!form.isBusy && <SeasonOverlaps preview={preview} exceptId={endsCurrent && current.id} />}
      <Notice isProblem text={form.problem} />
    </Page>
  );
}

export function NewSeasonForm({ seasons }) {
  const today = useToday();
  // Kept from when the screen opened, so that midnight doesn't wipe what has been typed.
  const [openedOn] = useState(today);
  const query = useFirstFreeDay(openedOn);
  if (query.data) return <Form seasons={seasons} firstDay={query.data} today={today} />;
  return (
    <Page title="New season">
      <QueryView query={query} />
    </Page>
  );
}
