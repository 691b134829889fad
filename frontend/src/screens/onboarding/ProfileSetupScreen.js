import { ProfileForm } from '../../components/settings/ProfileForm';
import { signOut } from '../../store/session';

export function ProfileSetupScreen() {
  return (
    <ProfileForm
      intro="Your group sees your name and photo, and never your email."
      action={{ label: 'Sign out', onPress: signOut }}
      submitLabel="Continue"
    />
  );
}
