import { APP_SCENARIOS } from './app';
import { FINDER_SCENARIOS } from './finder';
import { LOCATION_SCENARIOS, SETTINGS_SCENARIOS } from './locations';
import { MOON_SCENARIOS, SUN_SCENARIOS } from './sky';
import type { Scenario } from './types';

export const SCENARIO_GROUPS: Record<string, Scenario[]> = {
  Finder: FINDER_SCENARIOS,
  Moon: MOON_SCENARIOS,
  Sun: SUN_SCENARIOS,
  Locations: LOCATION_SCENARIOS,
  Settings: SETTINGS_SCENARIOS,
  App: APP_SCENARIOS,
};

export const SCENARIOS = Object.values(SCENARIO_GROUPS).flat();

export const DEFAULT_SCENARIO = FINDER_SCENARIOS[0]!;
