import { getLocalDay } from '@/helpers/time';
import type { Observer } from '@/types/geography';

import { toEventIsoTime, toIsoTime } from './iso-time';
import { findMoonEvents } from './moon-events';
import { getPhaseName } from './phases';
import { computeMoonPosition } from './positions';
import type { MoonState } from './types';

/** observer.timezone must be a valid IANA name. */
export const computeMoonState = (
  timeMs: number,
  observer: Observer,
): MoonState => {
  const position = computeMoonPosition(timeMs, observer);
  const events = findMoonEvents(
    getLocalDay(timeMs, observer.timezone),
    observer,
  );
  return {
    time: toIsoTime(timeMs),
    altitudeDeg: position.altitudeDeg,
    azimuthDeg: position.azimuthDeg,
    distanceKm: position.distanceKm,
    eclipticLonDeg: position.eclipticLonDeg,
    eclipticLatDeg: position.eclipticLatDeg,
    illuminationPct: position.illuminationPct,
    phaseAngleDeg: position.phaseAngleDeg,
    phaseName: getPhaseName(position.elongationDeg),
    isUp: position.isUp,
    riseTime: toEventIsoTime(events.find(({ kind }) => kind === 'moonrise')),
    setTime: toEventIsoTime(events.find(({ kind }) => kind === 'moonset')),
  };
};
