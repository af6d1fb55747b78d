import { findSpeciesById, type Species } from '@sunsill/core';
import { suggestIllustrationId } from '@sunsill/mobile/src/shared/art/suggestIllustrationId';

import {
  putGroup,
  putJournalEntry,
  putMembership,
  putPlant,
  putSchedule,
  putWatering,
} from './editBuilders';

const START_DAY = '2026-09-01';
const ROOM_NAMES = ['Living room', 'Kitchen', 'Bedroom'];

/** Nickname, species id, pot id and days since the last watering. Three per room. */
const PLANTS = [
  ['Monty', 'monstera-deliciosa', 'basket', 11],
  ['Figaro', 'ficus-lyrata', 'ribbed', 13],
  ['Sir Hiss', 'dracaena-trifasciata', 'stand', 2],
  ['Pesto', 'ocimum-basilicum', 'teacup', 11],
  ['Pancake', 'pilea-peperomioides', 'face', 11],
  ['Vera', 'aloe-vera', 'terracotta', 4],
  ['Charlotte', 'chlorophytum-comosum', 'glazed', 11],
  ['Ophelia', 'phalaenopsis', 'porcelain', 6],
  ['Porthos', 'epipremnum-aureum', 'speckled', 8],
] as const;

export function putSpeciesPlant(species: Species, fields = {}) {
  const { speciesId, scientificName, plantType, light, watering, petSafe } = species;
  return putPlant({
    speciesId,
    scientificName,
    plantType,
    light,
    watering,
    petSafe,
    commonName: species.commonNames[0],
    illustrationId: suggestIllustrationId(species),
    addedOn: START_DAY,
    ...fields,
  });
}

/** Nine plants in three rooms. The first has a collection, care history and a journal. */
export function createSampleShelfEdits(firstNickname: string = PLANTS[0][0]) {
  const rooms = ROOM_NAMES.map((name, index) => putGroup('room', name, index));
  const collection = putGroup('collection', 'Tropicals');
  const plants = PLANTS.map(([nickname, speciesId, potId], index) =>
    putSpeciesPlant(findSpeciesById(speciesId), {
      nickname: index === 0 ? firstNickname : nickname,
      potId,
      origin: 'gift',
      roomId: rooms[Math.floor(index / 3)].id,
    }),
  );
  const plantId = plants[0].id;
  return [
    ...rooms,
    collection,
    ...plants,
    ...plants.map(({ id }, index) => putWatering(id, PLANTS[index][3])),
    putMembership(plantId, collection.id),
    putSchedule({ effectiveOn: START_DAY }),
    putSchedule({ type: 'feed', baseIntervalDays: 21, effectiveOn: START_DAY }),
    putSchedule({
      type: 'rotate',
      baseIntervalDays: 14,
      scopeKind: 'collection',
      scopeId: collection.id,
    }),
    putJournalEntry(plantId, { kind: 'new_leaf', note: 'The first one with holes!' }),
  ];
}
