import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { errorMessageOf } from '../../services/api/client';
import { vibrateOnSave } from '../../services/device/haptics';
import { readDraft, writeDraft } from '../../store/drafts';
import { draftProblem, entryOf, hasScore } from '../../utils/matchDraft';
import { useSeasons } from '../seasons/queries';
import { useGroup, useRoster } from '../useGroup';

/** A stored draft with no score yet is dropped once its day is over, so the form opens on today. */
function openingDraft(stored, fresh) {
  return stored && (hasScore(stored) || stored.startedOn === fresh.startedOn) ? stored : fresh;
}

/**
 * The state of the match form, kept on the device at every change. `matchId` is null for a new
 * match, `fresh` is the draft to start from, and `save(entry, draft)` stores the result.
 */
export function useMatchForm({ matchId, fresh, isNew, save }) {
  const groupId = useGroup().id;
  const roster = useRoster();
  const seasons = useSeasons().data ?? [];
  const [start, setStart] = useState(fresh);
  const [initialValues] = useState(() => openingDraft(readDraft(groupId, matchId), fresh));

  const form = useFormik({
    initialValues,
    async onSubmit(draft, { setStatus }) {
      const problem = draftProblem(draft, { seasons, roster, isNew });
      setStatus(problem);
      if (problem) return;
      try {
        await save(entryOf(draft, seasons), draft);
        writeDraft(groupId, matchId, undefined);
        vibrateOnSave();
      } catch (error) {
        setStatus(errorMessageOf(error));
      }
    },
  });

  const { values } = form;
  const isFresh = JSON.stringify(values) === JSON.stringify(start);
  useEffect(() => {
    writeDraft(groupId, matchId, isFresh ? undefined : values);
  }, [groupId, matchId, values, isFresh]);

  return {
    draft: values,
    seasons,
    problem: form.status,
    isBusy: form.isSubmitting,
    isFresh,
    submit: () => form.isSubmitting || form.submitForm(),
    /** Merges `edit(draft)` into the draft. */
    change(edit) {
      form.setFormikState((state) => ({
        ...state,
        status: null,
        values: { ...state.values, ...edit(state.values) },
      }));
    },
    startAgain() {
      setStart(fresh);
      form.resetForm({ values: fresh });
    },
  };
}
