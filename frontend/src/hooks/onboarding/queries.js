import { checkInput, signInInput } from '@doubles/rules';
import { useMutation } from '@tanstack/react-query';
import { enterGroup } from '../../cache/groups';
import { verifySignInCode } from '../../services/api/account';
import { errorMessageOf, userError } from '../../utils/errors';
import { screenAfterJoining } from '../players/queries';
import { joinGroup } from '../../services/api/groups';
import { sendSignInCode } from '../../store/onboarding';
import { startSession } from '../../store/session';

/** A mutation, with its failure as a sentence in `problem`. */
function useRequest(mutationFn, onSuccess) {
  const mutation = useMutation({ mutationFn, onSuccess });
  return { ...mutation, problem: mutation.error && errorMessageOf(mutation.error) };
}

export const useSignIn = () =>
  useRequest(async (input) => {
    const { value, problem } = checkInput(signInInput, input);
    if (problem) throw userError(problem.message);
    await startSession(await verifySignInCode(value));
  });

export const useResendCode = (email, onSent) => useRequest(() => sendSignInCode(email), onSent);

/** Joining twice is harmless, so a lost reply is settled by asking again. */
const joinOnce = ({ code, isMember }) =>
  joinGroup(code).catch(async (error) => {
    if (error.status !== 0) throw error;
    return { ...(await joinGroup(code)), alreadyMember: isMember };
  });

/**
 * Joins the group behind a code, or finds that the player is in it, and makes it the active one.
 * `onJoined` gets the `group`, `alreadyMember`, and any `nextScreen` to open over the Clubhouse.
 */
export const useJoinGroup = (onJoined) =>
  useRequest(async (invitation) => {
    const { group, alreadyMember } = await joinOnce(invitation);
    await enterGroup(group);
    const nextScreen = alreadyMember ? undefined : await screenAfterJoining(group.id);
    return { group, alreadyMember, nextScreen };
  }, onJoined);
