import { offerFile } from '../../services/device/localFile';
import { pastedSpreadsheet, pickSpreadsheet } from '../../services/device/spreadsheetPicker';
import { useAction } from '../useAction';

// Games have a column each, because a spreadsheet turns 6-4 into a date.
const TEMPLATE = `One doubles match in each row. Write dates like 2026-03-02 and give each team's games in each set.,,,,,,,,,,
Date,Team A player 1,Team A player 2,Team B player 1,Team B player 2,Set 1 A,Set 1 B,Set 2 A,Set 2 B,Set 3 A,Set 3 B
`;

/** The ways to come by a file to import, which `onFile` is given. */
export function useSpreadsheetSource(onFile) {
  const choose = useAction('Couldn’t open that file', async () => {
    const file = await pickSpreadsheet();
    if (file) onFile(file);
  });
  const paste = useAction('Couldn’t read those cells', async (text) =>
    onFile(pastedSpreadsheet(text)),
  );
  return { choose: choose.run, paste: paste.run };
}

export const useTemplate = () =>
  useAction('Couldn’t save the template', async () =>
    offerFile('doubles-template.csv', TEMPLATE, 'text/csv'),
  ).run;
