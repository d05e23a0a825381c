import { useState } from 'react';
import { mixesBirthDates, pairChildren } from '../../domain/pairing';

/** What `pairChildren` makes of a `MergeChoice`, as the parent goes on to `choose(ownId, theirId)`. */
export default function usePairing({ ownChildren, children }) {
  const [chosen, setChosen] = useState({});
  const paired = pairChildren(ownChildren, children, chosen);

  /** Two children are never one, so the choice is taken from any other who had it. */
  function choose(ownId, theirId) {
    const others = Object.entries(chosen).filter(([, id]) => id === null || id !== theirId);
    setChosen({ ...Object.fromEntries(others), [ownId]: theirId });
  }
  return {
    ...paired,
    choose,
    suggestMerge: !mixesBirthDates(ownChildren, children, paired.pairing),
  };
}
