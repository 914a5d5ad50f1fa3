import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';

const PRESET_DAYS = { oneDay: 1, threeDays: 3, oneWeek: 7 } as const;

export type ClosingPreset = keyof typeof PRESET_DAYS;
export const CLOSING_PRESETS = Object.keys(PRESET_DAYS) as ClosingPreset[];

/** Rounds up to a full UTC hour. A full local hour could reveal an anonymous asker's time zone. */
export function getPresetDate(preset: ClosingPreset, now: Date): Date {
  const hourCount = Math.ceil(addDays(now, PRESET_DAYS[preset]).getTime() / millisecondsInHour);
  return new Date(hourCount * millisecondsInHour);
}

/** The preset that still describes `closesAt`. In an older draft, none does. */
export function findPreset(closesAt: string, now: Date): ClosingPreset | undefined {
  return CLOSING_PRESETS.find(preset => {
    const ageMs = getPresetDate(preset, now).getTime() - Date.parse(closesAt);
    return ageMs === 0 || ageMs === millisecondsInHour;
  });
}
