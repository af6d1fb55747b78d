import { foldText, type Plant } from '@sunsill/core';

import { i18n } from '../../i18n';

const PAGE_SIZE = 3;

/**
 * Returns one page of ideas, ordered by genus, plant type, then general; `pageIndex` wraps around.
 * `usedNicknameKeys` holds the `foldText` keys of the nicknames to omit.
 */
export function listNicknameIdeas(
  { scientificName, plantType }: Pick<Plant, 'scientificName' | 'plantType'>,
  usedNicknameKeys: ReadonlySet<string>,
  pageIndex: number,
): string[] {
  const { byGenus, byPlantType, general } = i18n.t('plantForm:nicknameIdeas', {
    returnObjects: true,
  });
  const genus = scientificName?.split(' ')[0];
  const genusIdeas = Object.entries(byGenus).find(([name]) => name === genus)?.[1] ?? [];
  const ideas = [...genusIdeas, ...byPlantType[plantType], ...general].filter(
    idea => !usedNicknameKeys.has(foldText(idea)),
  );
  const startIndex = (pageIndex % Math.ceil(ideas.length / PAGE_SIZE)) * PAGE_SIZE;
  return ideas.slice(startIndex, startIndex + PAGE_SIZE);
}
