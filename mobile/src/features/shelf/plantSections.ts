import { type Group, groupBy, type Membership, type Plant } from '@sunsill/core';

export interface PlantSection {
  /** Null for the plants that belong to no group. */
  group: Group | null;
  plants: Plant[];
}

/** Omits empty sections. A group id that is not in `groups` is deleted or not yet synced. */
function groupPlants(
  plants: Plant[],
  groups: Group[],
  listGroupIds: (plant: Plant) => string[],
): PlantSection[] {
  const sectionsByGroupId = new Map<string, PlantSection>(
    groups.map(group => [group.id, { group, plants: [] }]),
  );
  const ungrouped: PlantSection = { group: null, plants: [] };
  for (const plant of plants) {
    const sections = listGroupIds(plant).flatMap(id => sectionsByGroupId.get(id) ?? []);
    for (const section of sections) section.plants.push(plant);
    if (sections.length === 0) ungrouped.plants.push(plant);
  }
  return [...sectionsByGroupId.values(), ungrouped].filter(section => section.plants.length > 0);
}

export function groupByRoom(plants: Plant[], rooms: Group[]): PlantSection[] {
  return groupPlants(plants, rooms, ({ roomId }) => (roomId === null ? [] : [roomId]));
}

/** A plant appears in each of its collections. */
export function groupByCollection(
  plants: Plant[],
  collections: Group[],
  memberships: Membership[],
): PlantSection[] {
  const membershipsByPlantId = groupBy(memberships, ({ plantId }) => plantId);
  return groupPlants(
    plants,
    collections,
    ({ id }) => membershipsByPlantId.get(id)?.map(({ collectionId }) => collectionId) ?? [],
  );
}
