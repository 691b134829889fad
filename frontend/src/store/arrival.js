import { requestSignInCode } from '../services/api/account';
import { persistedStore } from './persisted';

/**
 * What a newcomer is in the middle of: the invitation that they opened, and the code that they
 * were sent. Both outlive a restart, because fetching the code means leaving the app.
 */
export const useArrival = persistedStore('arrival', { invitation: null, awaitedCode: null });

export const holdInvitation = (invitation) => useArrival.setState({ invitation });

export async function sendSignInCode(email) {
  const { expiresAt } = await requestSignInCode(email);
  useArrival.setState({ awaitedCode: { email, expiresAt } });
}

export const stopAwaitingCode = () => useArrival.setState({ awaitedCode: null });
