import { GREENWICH } from '@test/fakes/sample-locations';

import { DEFAULT_SCENARIO, SCENARIOS } from './scenarios';
import type { Scenario } from './scenarios/types';

const PARAMETER_NAMES = [
  'scenario',
  'time',
  'latitude',
  'longitude',
  'timezone',
  'heading',
  'pitch',
];

export const hasPreviewParameters = (query: string): boolean =>
  PARAMETER_NAMES.some((name) => new URLSearchParams(query).has(name));

const findScenario = (id: string): Scenario => {
  const scenario = SCENARIOS.find((candidate) => candidate.id === id);
  if (!scenario) throw new Error(`Unknown scenario "${id}".`);
  return scenario;
};

/** Returns the scenario that the query names, with the other parameters applied over it. */
export const parsePreviewQuery = (query: string): Scenario => {
  const parameters = new URLSearchParams(query);
  const scenario = findScenario(
    parameters.get('scenario') ?? DEFAULT_SCENARIO.id,
  );
  const { time, gps, compass, device } = scenario.options;
  const { latitude, longitude, timezone, heading, pitch } =
    Object.fromEntries(parameters);
  const coordinates = gps?.coordinates ?? GREENWICH;

  return {
    ...scenario,
    options: {
      ...scenario.options,
      // A query string decodes the plus sign of a UTC offset as a space.
      time: parameters.get('time')?.replace(' ', '+') ?? time,
      device: { ...device, ...(timezone && { timezone }) },
      gps: {
        ...gps,
        ...((latitude || longitude) && {
          coordinates: {
            latitude: Number(latitude ?? coordinates.latitude),
            longitude: Number(longitude ?? coordinates.longitude),
          },
        }),
      },
      compass: {
        ...compass,
        ...(heading && { headingDeg: Number(heading) }),
        ...(pitch && { pitchDeg: Number(pitch) }),
      },
    },
  };
};
