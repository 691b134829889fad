import { useNavigation } from '@react-navigation/native';
import { useDeleteSeason } from '../../hooks/seasons/queries';
import { useAction } from '../../hooks/useAction';
import { confirm, showToast } from '../../store/overlay';
import { Button } from '../ui';

export function DeleteSeasonButton({ season: { id, name } }) {
  const navigation = useNavigation();
  const deleteSeason = useDeleteSeason();
  const remove = useAction('Couldn’t delete the season', async () => {
    await deleteSeason(id);
    showToast(`${name} is deleted. Its matches stay.`);
    if (navigation.isFocused()) navigation.popTo('Seasons');
  });
  const question = {
    title: `Delete ${name}?`,
    message: 'Its table goes. Its matches stay in the scorebook, and no rating changes.',
    confirmLabel: 'Delete season',
    destructive: true,
  };
  return (
    <Button
      kind="dangerLink"
      label="Delete season"
      isBusy={remove.isBusy}
      onPress={async () => (await confirm(question)) && remove.run()}
    />
  );
}
