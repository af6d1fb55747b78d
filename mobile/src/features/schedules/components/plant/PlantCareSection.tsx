import { Tile } from '../../../../shared/ui';
import { CoveringScheduleList } from './CoveringScheduleList';
import { NextCareList } from './NextCareList';
import { RecentHistoryList } from './RecentHistoryList';

export function PlantCareSection({ plantId }: { plantId: string }) {
  return (
    <Tile>
      <NextCareList plantId={plantId} />
      <CoveringScheduleList plantId={plantId} />
      <RecentHistoryList plantId={plantId} />
    </Tile>
  );
}
