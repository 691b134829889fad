import { ProfileForm } from '../../components/settings/ProfileForm';
import { showToast } from '../../store/overlay';
import { cacheKeys, queryClient } from '../../cache/queryClient';

export function EditProfileScreen({ navigation }) {
  function onSaved() {
    // A new name or photo moves the revision of every group that shows it.
    queryClient.invalidateQueries({ queryKey: cacheKeys.groups });
    navigation.goBack();
    showToast('Profile saved.');
  }
  return <ProfileForm submitLabel="Save profile" onSaved={onSaved} />;
}
