import { useState } from 'react';
import { Button } from './Button';

const FIRST_ROWS = 30;

/** Keeps a big group's list quick to open: gives its first rows, and a button that shows the rest. */
export function useFirstRows(rows) {
  const [showsAll, setShowsAll] = useState(false);
  if (showsAll || rows.length <= FIRST_ROWS) return [rows, null];
  return [
    rows.slice(0, FIRST_ROWS),
    <Button
      key="all"
      kind="link"
      label={`Show all ${rows.length}`}
      onPress={() => setShowsAll(true)}
    />,
  ];
}
