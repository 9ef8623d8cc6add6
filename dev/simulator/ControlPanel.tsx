import type { FakeServices } from '@test/fakes/create-fake-services';
import { type ReactElement, useEffect, useRef } from 'react';

import { formatDegrees } from '@/helpers/format-angle';

import { SCENARIO_GROUPS } from '../scenarios';
import { getScenarioUrl, type Scenario } from '../scenarios/types';

const POLL_INTERVAL_MS = 100;

interface ControlPanelProps {
  services: FakeServices;
  scenario: Scenario;
}

const formatStatus = ({ orientationSource, haptics }: FakeServices): string => {
  const { headingDeg, pitchDeg } = orientationSource.options;
  return `Heading ${formatDegrees(headingDeg)} · Pitch ${formatDegrees(pitchDeg)} · Haptic taps ${haptics.impactCount}`;
};

export const ControlPanel = ({
  services,
  scenario,
}: ControlPanelProps): ReactElement => {
  const statusRef = useRef<HTMLOutputElement>(null);

  // Writes to the DOM directly, so that the React profiler shows only the app's commits.
  useEffect(() => {
    const timer = setInterval(() => {
      if (statusRef.current) statusRef.current.value = formatStatus(services);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services]);

  return (
    <aside id="controls">
      <h1>Simulator</h1>
      <p>Drag anywhere, or press the arrow keys, to aim the phone.</p>
      <output ref={statusRef} />
      <select
        aria-label="Scenario"
        value={getScenarioUrl(scenario)}
        onChange={(event) => location.assign(event.target.value)}
      >
        {Object.entries(SCENARIO_GROUPS).map(([groupName, scenarios]) => (
          <optgroup key={groupName} label={groupName}>
            {scenarios.map((option) => (
              <option key={option.id} value={getScenarioUrl(option)}>
                {option.id}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
      <a href="/widgets">Widget gallery</a>
    </aside>
  );
};
