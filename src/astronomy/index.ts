export { sampleMoonAltitudes, sampleSunAltitudes } from './altitude-samples';
export { findMoonEvents, findMoonPass, findNextMoonEvent } from './moon-events';
export { computeMoonState } from './moon-state';
export { findMoonPhases, findNextMoonPhases, getPhaseName } from './phases';
export { computeMoonPosition, computeSunPosition } from './positions';
export { computeSunDay } from './sun-day';
export {
  CIVIL_TWILIGHT_ALTITUDE_DEG,
  findNextSunEvent,
  findSunEvents,
  SUNRISE_ALTITUDE_DEG,
} from './sun-events';
export type * from './types';
