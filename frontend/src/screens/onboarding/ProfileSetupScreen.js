import { ProfileForm } from '../../components/settings/ProfileForm';
import { saveProfile } from '../../hooks/account/queries';
import { useAccount } from '../../store/account';
import { showToast } from '../../store/overlay';
import { refreshUser, signOut } from '../../store/session';

async function save(changes) {
  await refreshUser();
  const name = useAccount.getState().user?.displayName;
  if (name)
    showToast(`Your profile was already set up, as ${name}. You can change it in Settings.`);
  else await saveProfile(changes);
}

export function ProfileSetupScreen() {
  return (
    <ProfileForm
      intro="Your group sees your name and photo, and never your email."
      action={{ label: 'Sign out', onPress: signOut }}
      submitLabel="Continue"
      onSave={save}
    />
  );
}
