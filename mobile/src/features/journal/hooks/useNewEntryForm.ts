import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useAppNavigation } from '../../../shared/navigation';
import { selectRevision, useAppSelector } from '../../../store';

/** Returns a function that opens a blank form. The memoized `onSaved` runs on return from a save. */
export function useNewEntryForm(plantId: string, onSaved: () => void): () => void {
  const navigation = useAppNavigation();
  const revision = useAppSelector(state => selectRevision(state, 'journalEntry'));
  const revisionAtOpenRef = useRef<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (revisionAtOpenRef.current !== null && revision > revisionAtOpenRef.current) onSaved();
      revisionAtOpenRef.current = null;
    }, [onSaved, revision]),
  );

  return function openForm() {
    revisionAtOpenRef.current = revision;
    navigation.navigate('JournalEntry', { plantId });
  };
}
