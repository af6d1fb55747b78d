import { useCallback } from 'react';

import { readCareHistory } from '../../../data/careHistory.repository';
import { useDatabaseQuery } from '../../../store';

export function useCareHistory(plantId: string, limit: number) {
  return useDatabaseQuery(
    'careEvent',
    useCallback(database => readCareHistory(database, plantId, limit), [plantId, limit]),
  );
}
