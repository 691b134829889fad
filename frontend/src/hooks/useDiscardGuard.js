import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../store/overlay';

const QUESTION = {
  title: 'Leave without saving?',
  message: 'What you have entered here will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
  destructive: true,
};

/** Asks before the screen is left with unsaved work. A save under way may leave it freely. */
export function useDiscardGuard({ isDirty, isBusy }, wording) {
  const navigation = useNavigation();
  usePreventRemove(isDirty && !isBusy, async ({ data }) => {
    if (await confirm({ ...QUESTION, ...wording })) navigation.dispatch(data.action);
  });
}
