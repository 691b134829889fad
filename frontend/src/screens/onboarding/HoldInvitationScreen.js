import { readInviteCode } from '@doubles/rules';
import { useEffect } from 'react';
import { holdInvitation } from '../../store/onboarding';

/** An invitation link, opened by someone who can't join yet: keep it, and carry on signing in. */
export function HoldInvitationScreen({ navigation, route }) {
  const linked = route.params?.code ?? '';
  useEffect(() => {
    holdInvitation(readInviteCode(linked).code ?? null);
    navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
  }, [linked, navigation]);
  return null;
}
