import { ProfileForm } from '../../components/settings/ProfileForm';
import { saveProfile } from '../../hooks/account/queries';
import { showToast } from '../../store/overlay';

export function EditProfileScreen({ navigation }) {
  async function save(changes) {
    await saveProfile(changes);
    navigation.goBack();
    showToast('Profile saved.');
  }
  return <ProfileForm submitLabel="Save profile" onSave={save} />;
}
