import { readInviteCode } from '@doubles/rules';
import { requestSignInCode } from '../services/api/account';
import { persistedStore } from './persisted';

const INVITATION_ADDRESS = /^\/join\/([^?]+)/;
const SIGN_IN_ADDRESS = /^\/(welcome|code|setup|join)?\/?(\?|$)/;

/**
 * What someone who is signing in is in the middle of: the invitation or other link that they
 * opened, and the code that they were sent. All outlive a restart, because fetching the code means
 * leaving the app.
 */
export const useOnboarding = persistedStore('arrival', {
  invitation: null,
  link: null,
  awaitedCode: null,
});

/** `invitation` is a code, or what was left of one in a damaged link. */
export const holdInvitation = (invitation) => useOnboarding.setState({ invitation });

export function holdLink(link) {
  if (link !== useOnboarding.getState().link) useOnboarding.setState({ link });
}

/** Keeps what an address such as `/join/CODE` leads to, until its opener has signed in. */
export function holdAddress(address) {
  const [, invited] = INVITATION_ADDRESS.exec(address) ?? [];
  if (invited) holdInvitation(readInviteCode(address).code ?? invited);
  else if (!SIGN_IN_ADDRESS.test(address)) holdLink(address);
}

export const isSignInAddress = (address) => SIGN_IN_ADDRESS.test(address);

export async function sendSignInCode(email) {
  const { expiresAt } = await requestSignInCode(email);
  useOnboarding.setState({ awaitedCode: { email, expiresAt } });
}

export const isEnteringCode = ({ awaitedCode }) => Boolean(awaitedCode) && !awaitedCode.isSetAside;

export const isCodeLive = (awaitedCode) => new Date(awaitedCode?.expiresAt) > Date.now();

const setAside = (isSetAside) =>
  useOnboarding.setState(({ awaitedCode }) => ({
    awaitedCode: awaitedCode && { ...awaitedCode, isSetAside },
  }));

/** Going back to Welcome keeps the code, since only a few can be asked for. */
export const leaveCodeEntry = () => setAside(true);
export const resumeCodeEntry = () => setAside(false);

/** At launch, so that the app reopens on Code Entry only while the code still works. */
export function expireAwaitedCode() {
  const state = useOnboarding.getState();
  if (isEnteringCode(state) && !isCodeLive(state.awaitedCode)) leaveCodeEntry();
}

export const stopAwaitingCode = () => useOnboarding.setState({ awaitedCode: null });
