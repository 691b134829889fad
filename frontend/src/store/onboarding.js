import { requestSignInCode } from '../services/api/account';
import { persistedStore } from './persisted';

/**
 * What a newcomer is in the middle of: the invitation that they opened, and the code that they
 * were sent. Both outlive a restart, because fetching the code means leaving the app.
 */
export const useOnboarding = persistedStore('arrival', { invitation: null, awaitedCode: null });

export const holdInvitation = (invitation) => useOnboarding.setState({ invitation });

export async function sendSignInCode(email) {
  const { expiresAt } = await requestSignInCode(email);
  useOnboarding.setState({ awaitedCode: { email, expiresAt } });
}

export const stopAwaitingCode = () => useOnboarding.setState({ awaitedCode: null });
