import { deleteRecord } from '@sunsill/core';

import { readPlantDependents } from '../../data/plants.repository';
import { commitEdits } from '../../store';

/**
 * Deletes the plant with its schedules, memberships, care events and journal entries in one
 * transaction. Its media files and reminders are removed in response to the commit.
 */
export function deletePlant(plantId: string) {
  return commitEdits(async (_state, { database }) => {
    const dependents = await readPlantDependents(database, plantId);
    return [
      deleteRecord('plant', plantId),
      ...dependents.map(({ kind, id }) => deleteRecord(kind, id)),
    ];
  });
}
