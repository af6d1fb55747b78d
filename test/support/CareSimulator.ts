import type { CareAction, CareType, Hemisphere, ScheduleDraft } from '@sunsill/core';

const TYPES = ['water', 'feed', 'rotate'] as const;

/** Factors in percent for the northern months January to December. */
const PERCENT_BY_MONTH = {
  water: [160, 160, 100, 100, 100, 80, 80, 80, 125, 125, 125, 160],
  feed: [100, 100, 100, 100, 100, 100, 100, 100, 200, 200, 200, 100],
  rotate: Array<number>(12).fill(100),
};

type SimulatedSchedule = ScheduleDraft & { id: string; active: boolean };

interface TaskState {
  plantId: string;
  type: CareType;
  careDays: Set<number>;
  /** The latest snooze day of each occurrence, keyed by the care day before it. */
  snoozeDays: Map<number, number>;
  /** Everything that determines the intervals. When it changes, `ruleStartDay` becomes today. */
  ruleKey: string;
  ruleStartDay: number;
}

/**
 * A naive, stateful reference for the care rules that shares no code with the engine.
 * Days are counted from 1970-01-01.
 */
export class CareSimulator {
  hemisphere: Hemisphere = 'north';
  readonly schedules = new Map<string, SimulatedSchedule>();
  readonly collectionIdsByPlantId = new Map<string, string[]>();
  private readonly states: TaskState[] = [];

  constructor(public today: number) {}

  addPlant(plantId: string) {
    for (const type of TYPES) {
      const history = { careDays: new Set<number>(), snoozeDays: new Map<number, number>() };
      this.states.push({ plantId, type, ...history, ruleKey: '', ruleStartDay: this.today });
    }
  }

  getState(plantId: string, type: CareType) {
    return this.states.find(state => state.plantId === plantId && state.type === type)!;
  }

  applyAction(plantId: string, type: CareType, action: CareAction) {
    const { careDays, snoozeDays } = this.getState(plantId, type);
    if (action === 'snoozed') snoozeDays.set(Math.max(...careDays), this.today);
    else careDays.add(this.today);
  }

  /** Must be called after each change to schedules, collections or the hemisphere. */
  detectRuleChanges() {
    for (const state of this.states) {
      const schedule = this.findGoverningSchedule(state);
      const seasons = schedule?.seasonal && state.type !== 'rotate' ? this.hemisphere : 'none';
      const ruleKey = [schedule?.id, schedule?.active, schedule?.baseIntervalDays, seasons].join();
      if (ruleKey !== state.ruleKey) Object.assign(state, { ruleKey, ruleStartDay: this.today });
    }
  }

  listTasks() {
    return this.states.flatMap(state => {
      const schedule = this.findGoverningSchedule(state);
      if (!schedule?.active) return [];
      return { plantId: state.plantId, type: state.type, dueDay: this.getDueDay(state, schedule) };
    });
  }

  private findGoverningSchedule({ plantId, type }: TaskState) {
    const schedules = [...this.schedules.values()].filter(schedule => schedule.type === type);
    const getSortKey = ({ active, baseIntervalDays, id }: SimulatedSchedule) =>
      `${active ? 0 : 1} ${100 + baseIntervalDays} ${id}`;
    const [collectionSchedule] = schedules
      .filter(({ scopeId }) => this.collectionIdsByPlantId.get(plantId)?.includes(scopeId!))
      .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
    return (
      schedules.find(({ scopeId }) => scopeId === plantId) ??
      collectionSchedule ??
      schedules.find(({ scopeKind }) => scopeKind === 'all')
    );
  }

  private getNorthernMonth(day: number) {
    return (new Date(day * 86_400_000).getUTCMonth() + (this.hemisphere === 'south' ? 6 : 0)) % 12;
  }

  private getDueDay(state: TaskState, schedule: SimulatedSchedule) {
    const lastCareDay = Math.max(...state.careDays);
    let dueDay = Math.max(state.ruleStartDay, (state.snoozeDays.get(lastCareDay) ?? 0) + 1);
    if (state.careDays.size > 0) {
      const monthPercent = PERCENT_BY_MONTH[state.type][this.getNorthernMonth(lastCareDay)]!;
      const percent = schedule.seasonal ? monthPercent : 100;
      const interval = Math.floor((schedule.baseIntervalDays * percent + 50) / 100);
      dueDay = Math.max(dueDay, lastCareDay + Math.max(1, interval));
    }
    if (state.type === 'feed' && schedule.seasonal) {
      for (let day = dueDay; day <= Math.max(dueDay, this.today); day++) {
        if ([11, 0, 1].includes(this.getNorthernMonth(day))) dueDay = day + 1;
      }
    }
    return dueDay;
  }
}
