import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Records ticked in a list. `chosen` is null until selecting begins, and again once the screen is left. */
export default function useSelection() {
  const [chosen, setChosen] = useState(null);
  const stop = useCallback(() => setChosen(null), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  const toggle = useCallback(
    (record) =>
      setChosen((before) => {
        const others = (before ?? []).filter(({ id }) => id !== record.id);
        return others.length < before?.length ? others : [...others, record];
      }),
    [],
  );

  return { chosen, toggle, stop, start: () => setChosen([]) };
}
