import { type Day, getNextSeasonStart, getSeason, type Hemisphere, type Season } from '../calendar';
import type { CareTask } from './tasks';

export interface SeasonSummary {
  season: Season;
  nextSeasonOn: Day;
  hasSeasonalWatering: boolean;
  hasSeasonalFeeding: boolean;
}

export function getSeasonSummary(
  tasks: readonly CareTask[],
  today: Day,
  hemisphere: Hemisphere,
): SeasonSummary {
  return {
    season: getSeason(today, hemisphere),
    nextSeasonOn: getNextSeasonStart(today, hemisphere),
    hasSeasonalWatering: tasks.some(task => task.seasonal && task.type === 'water'),
    hasSeasonalFeeding: tasks.some(task => task.seasonal && task.type === 'feed'),
  };
}
