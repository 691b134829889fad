import { LIMITS, nameListReader } from '@doubles/rules';
import { useEffect, useMemo, useState } from 'react';
import { useGroup, useRoster } from '../useGroup';
import { useRescuedValues } from '../useRescuedValues';

const TOO_LONG = `That is too long. Paste just the names, up to ${LIMITS.playersPerGroup} of them.`;

/** A pasted list of names, set against the active group. `guests` are the ticked ones, to send. */
export function useNameList() {
  const { offered } = useRoster();
  const [rescued, remember] = useRescuedValues(`nameList/${useGroup().id}`);
  const [text, setText] = useState(rescued ?? '');
  useEffect(() => remember(text));
  const [choices, setChoices] = useState({});

  const read = useMemo(() => nameListReader(offered), [offered]);
  const entries = useMemo(() => read(text), [read, text]);
  // A tick is for a name as it stood, so it lapses if someone else adds that name meanwhile.
  const choiceKey = ({ id, status }) => `${status}/${id}`;
  const isTicked = (entry) => choices[choiceKey(entry)] ?? entry.status === 'new';

  return {
    text,
    setText,
    problem: entries ? undefined : TOO_LONG,
    entries: entries ?? [],
    isTicked,
    toggle: (entry) => setChoices({ ...choices, [choiceKey(entry)]: !isTicked(entry) }),
    guests: (entries ?? []).filter(isTicked).map(({ name, status }) => ({
      displayName: name,
      allowNamesake: status === 'there' || status === 'repeated',
    })),
  };
}
