import { useState } from 'react';
import { randomId } from '../../services/device/randomId';
import { isRefusal } from '../../utils/errors';
import { useAction } from '../useAction';
import { useImportPreview, useRunImport } from './queries';

// One clientId for each set of corrections, so that a second try after a lost reply is a repeat.
const attemptWith = (options) => ({ options, clientId: randomId() });

/** A chosen file's preview, the admin's corrections to it, and the import itself. */
export function useImportReview(file, onImported) {
  const [{ options, clientId }, setAttempt] = useState(() => attemptWith({}));
  const [sentShare, onProgress] = useState(0);
  const query = useImportPreview(file, options, onProgress);
  const { preview, refusal } = query.data ?? {};

  const runImport = useRunImport();
  const importing = useAction('The import didn’t finish', async () => {
    onProgress(0);
    const run = { ...options, clientId, skipProblems: preview.problems.length > 0 };
    try {
      onImported(await runImport({ file, options: run, onProgress }));
    } catch (error) {
      // The group has changed since the preview.
      if (isRefusal(error)) query.refetch();
      throw error;
    }
  });

  const correct = (change) => setAttempt((last) => attemptWith(change(last.options)));
  // Other cells hold other names, so choices about the old ones no longer apply.
  const reread = (change) => correct(({ players, ...last }) => ({ ...last, ...change(last) }));

  return {
    query,
    preview,
    refusal,
    options,
    sheets: (preview ?? refusal?.details)?.sheets ?? [],
    sentShare,
    importing,
    isCorrected: Object.keys(options).length > 0,
    reset: () => correct(() => ({})),
    setDates: (dates) => correct((last) => ({ ...last, ...dates })),
    setSheets: (sheets) => reread(() => ({ sheets })),
    setColumns: (sheetName, columns) =>
      reread((last) =>
        sheetName === null
          ? { columns }
          : { sheetColumns: { ...last.sheetColumns, [sheetName]: columns } },
      ),
    /** `choice` is a player's id, another name in the file, or null for a new guest. */
    setPerson: (name, choice) =>
      correct((last) => ({ ...last, players: { ...last.players, [name]: choice } })),
  };
}
