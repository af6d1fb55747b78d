import { isGenusEntry, type Species } from '@sunsill/core';

function buildCategoryQuery(categories: readonly string[]): string {
  return `incategory:"${categories.join('|')}"`;
}

/** Returns CirrusSearch queries for photos of `species`, the most reliable first. */
export function buildSearchQueries(species: Species): string[] {
  const { scientificName: name, formerNames } = species;
  // A genus is never searched by title: "Rosa" and "Vanda" are also people.
  if (isGenusEntry(species)) {
    return [buildCategoryQuery([name, `${name} cultivars`, `Unidentified ${name}`])];
  }
  return [
    // The catalog omits the hybrid sign, which category names include.
    buildCategoryQuery([name, name.replace(' ', ' × ')]),
    `intitle:"${name}"`,
    ...(formerNames.length > 0 ? [buildCategoryQuery(formerNames)] : []),
  ];
}
