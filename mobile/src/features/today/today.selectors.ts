import { createSelector } from '@reduxjs/toolkit';
import { type CareTask, type Group, groupBy } from '@sunsill/core';

import { type RootState, selectPlantsByName, selectRooms } from '../../store';
import { selectDueTasks, selectEarliestDueDay, selectTasks } from '../care';

/** Heads the tasks of plants that have no room, or whose room is deleted. */
const NO_ROOM = { id: 'no-room', name: null };

export type TaskRoom = Group | typeof NO_ROOM;
export type TodayRow = TaskRoom | CareTask;

export function isTaskRow(row: TodayRow): row is CareTask {
  return 'occurrenceKey' in row;
}

/** Ordered by plant name, so that a plant's tasks are adjacent and no action reorders the rest. */
const selectDueTasksByRoomId = createSelector(
  [selectDueTasks, selectPlantsByName, selectRooms],
  (tasks, plants, rooms) => {
    const roomIds = new Set<string | null>(rooms.map(room => room.id));
    const tasksByPlantId = groupBy(tasks, task => task.plantId);
    const plantsByRoomId = groupBy(
      plants.filter(plant => tasksByPlantId.has(plant.id)),
      ({ roomId }) => (roomIds.has(roomId) ? roomId : NO_ROOM.id),
    );
    return new Map(
      Array.from(plantsByRoomId, ([roomId, roomPlants]) => [
        roomId,
        roomPlants.flatMap(plant => tasksByPlantId.get(plant.id) ?? []),
      ]),
    );
  },
);

export function selectRoomTasks(state: RootState, roomId: string): CareTask[] {
  return selectDueTasksByRoomId(state).get(roomId) ?? [];
}

/** Each room that has due tasks, followed by them. An unchanged row keeps its identity. */
export const selectTodayRows = createSelector(
  [selectRooms, selectDueTasksByRoomId],
  (rooms, tasksByRoomId) =>
    [...rooms, NO_ROOM].flatMap((room): TodayRow[] => {
      const tasks = tasksByRoomId.get(room.id);
      return tasks ? [room, ...tasks] : [];
    }),
);

export const selectEarliestTasks = createSelector(
  [selectTasks, selectEarliestDueDay],
  (tasks, earliestDueOn) => tasks.filter(task => task.dueOn === earliestDueOn),
);
