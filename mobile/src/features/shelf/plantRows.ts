import type { Plant } from '@sunsill/core';

import type { PlantSection } from './plantSections';

/** One item of the virtualized list. */
export interface PlantRow {
  key: string;
  section: PlantSection;
  sectionIndex: number;
  plants: Plant[];
  isFirst: boolean;
  isLast: boolean;
}

export interface PlantRowProps {
  row: PlantRow;
  /** Set on the first row of a section that has a heading. */
  title?: string;
  width: number;
  columnCount: number;
}

export function splitIntoRows(sections: PlantSection[], columnCount: number): PlantRow[] {
  return sections.flatMap((section, sectionIndex) => {
    const rowCount = Math.ceil(section.plants.length / columnCount);
    return Array.from({ length: rowCount }, (_, rowIndex) => ({
      key: `${section.group?.id ?? 'ungrouped'}:${rowIndex}`,
      section,
      sectionIndex,
      plants: section.plants.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
      isFirst: rowIndex === 0,
      isLast: rowIndex === rowCount - 1,
    }));
  });
}
