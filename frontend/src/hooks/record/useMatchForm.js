import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { vibrateOnSave } from '../../services/device/haptics';
import { writeDraft } from '../../store/drafts';
import { fitsRound, roundQuestion } from '../../utils/draftRound';
import { errorMessageOf } from '../../utils/errors';
import { draftProblem, entryOf } from '../../utils/matchDraft';
import { useSeasons } from '../seasons/queries';
import { useRounds } from '../tournaments/queries';
import { useLaterRoundDialog } from '../tournaments/useLaterRoundDialog';
import { useWhoGoesThrough } from '../tournaments/useWhoGoesThrough';
import { useGroup, useRoster } from '../useGroup';

/**
 * The state of the match form, kept on the device at every change. `original` is the match being
 * edited, if any, and `isNew` says that the server does not have it. `fresh` is the draft to start
 * from, unless the form opens on `resumed`. `save({ entry, award, draft })` stores the result, and
 * resolves to the id of the match to show, or to null to stay on the form.
 */
export function useMatchForm({ original, isNew, fresh, resumed, save }) {
  const groupId = useGroup().id;
  const matchId = original?.id ?? null;
  const roster = useRoster();
  const seasons = useSeasons().data ?? [];
  const rounds = useRounds();
  const askWhoGoesThrough = useWhoGoesThrough();
  const explainLaterRound = useLaterRoundDialog();
  const [start, setStart] = useState(fresh);
  const [initialValues] = useState(resumed ?? fresh);
  const afterSave = useRef();

  const form = useFormik({ initialValues, onSubmit });
  const { values } = form;

  // A guest's id changes when they reach the server, or are linked to a member.
  const withCurrentIds = (stored) => ({
    ...stored,
    seats: stored.seats.map((id) => id && roster.get(id).id),
  });
  const draft = withCurrentIds(values);
  const round = rounds.find(({ id }) => id === draft.tournamentMatchId);
  const isOwnRound =
    Boolean(round && original) &&
    [round.matchId, round.partMatchId, round.pending?.clientId].some(
      (id) => id && [original.id, original.savedId].includes(id),
    );
  const isRoundTaken = Boolean(round) && !round.open && !isOwnRound;

  /** The entry and any award, once the recorder has said who goes through. Null if they don't. */
  async function settle() {
    const entry = entryOf(draft, seasons);
    if (!round) return { entry, award: null };
    if (!fitsRound(round, draft.seats)) entry.tournamentMatchId = null;
    const question = !isRoundTaken && roundQuestion(round, entry);
    if (!question) return { entry, award: null };
    const award = await askWhoGoesThrough(round, question);
    return award ? { entry, award: award.awardedTo === round.awardedTo ? null : award } : null;
  }

  async function onSubmit(_values, { setStatus }) {
    const problem = draftProblem(draft, { seasons, roster, isNew });
    setStatus(problem);
    const settled = !problem && (await settle());
    if (!settled) return;
    try {
      const savedId = await save({ ...settled, draft });
      if (!savedId) return;
      writeDraft(groupId, matchId, undefined);
      vibrateOnSave();
      afterSave.current(savedId);
    } catch (error) {
      if (!explainLaterRound(error)) setStatus(errorMessageOf(error));
    }
  }

  const isFresh = JSON.stringify(values) === JSON.stringify(start);
  useEffect(() => {
    writeDraft(groupId, matchId, isFresh ? undefined : values);
  }, [groupId, matchId, values, isFresh]);

  return {
    draft,
    original,
    isNew,
    seasons,
    rounds,
    round,
    isOwnRound,
    isRoundTaken,
    problem: form.status,
    isBusy: form.isSubmitting,
    isFresh,
    /** Saves, and then calls `onSaved(matchId)`. */
    submit(onSaved) {
      if (form.isSubmitting) return;
      afterSave.current = onSaved;
      form.submitForm();
    },
    /** Merges `edit(draft)` into the draft. */
    change(edit) {
      form.setFormikState((state) => ({
        ...state,
        status: null,
        values: { ...state.values, ...edit(withCurrentIds(state.values)) },
      }));
    },
    startAgain(next = fresh) {
      setStart(next);
      form.resetForm({ values: next });
    },
  };
}
