import { Page } from '../../components/layout/Page';
import { NameListPreview } from '../../components/players/NameListPreview';
import { Button, Text, TextField } from '../../components/ui';
import { useCreateGuestList } from '../../hooks/players/queries';
import { useNameList } from '../../hooks/players/useNameList';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showToast } from '../../store/overlay';
import { countText } from '../../utils/numberText';

export function AddGuestsScreen({ navigation }) {
  const list = useNameList();
  const createGuests = useCreateGuestList();
  const count = list.guests.length;

  const add = useAction('Couldn’t add these guests', async () => {
    const added = await createGuests(list.guests);
    const others = added.length < count ? ' The rest were here already.' : '';
    if (navigation.isFocused()) navigation.goBack();
    showToast(`${countText(added.length, 'guest')} added.${others}`);
  });
  useDiscardGuard({ isDirty: count > 0, isBusy: add.isBusy });

  return (
    <Page
      title="Add guests"
      refreshable={false}
      footer={
        <Button
          label={count > 0 ? `Add ${countText(count, 'guest')}` : 'Add guests'}
          disabled={count === 0}
          isBusy={add.isBusy}
          onPress={add.run}
        />
      }
    >
      <Text tone="muted">
        Guests play and get a rating with no account. When they join, they pick their name and keep
        their matches.
      </Text>
      <TextField
        multiline
        rows={5}
        textAlignVertical="top"
        label="Names"
        placeholder={'Sam Lee\nPriya\nDave K'}
        hint="Type a name, or paste a list from the group chat: one to a line, or with commas."
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        value={list.text}
        error={list.problem}
        onChange={list.setText}
      />
      <NameListPreview entries={list.entries} isTicked={list.isTicked} onToggle={list.toggle} />
    </Page>
  );
}
