import type { RecordKind } from '@sunsill/core';
import { useEffect, useState } from 'react';

import type { Database } from '../platform/Database';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectRevision } from './records.selectors';

interface QueryState<Result> {
  /** Undefined until the first read resolves; keeps the previous result while a rerun is pending. */
  data?: Result;
  hasFailed: boolean;
}

/** Runs the memoized `readData` on mount and after every write to a record of `kind`. */
export function useDatabaseQuery<Result>(
  kind: RecordKind,
  readData: (database: Database) => Promise<Result>,
): QueryState<Result> & { retry: () => void } {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(state => selectRevision(state, kind));
  const [queryState, setQueryState] = useState<QueryState<Result>>({ hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch((_dispatch, _getState, { database }) => readData(database)).then(
      data => isCurrent && setQueryState({ data, hasFailed: false }),
      () => isCurrent && setQueryState({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, readData, revision, retryCount]);

  return { ...queryState, retry: () => setRetryCount(count => count + 1) };
}
