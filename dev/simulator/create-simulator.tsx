import './simulator.css';

import type { FakeServices } from '@test/fakes/create-fake-services';
import { type ComponentType, type ReactElement, useEffect } from 'react';

import type { Scenario } from '../scenarios/types';
import { attachAimControls } from './aim-controls';
import { ControlPanel } from './ControlPanel';

/** Returns App in a phone frame beside the controls. At phone width the app fills the window. */
export const createSimulator = (
  App: ComponentType,
  services: FakeServices,
  scenario: Scenario,
): ComponentType => {
  const Simulator = (): ReactElement => {
    useEffect(() => attachAimControls(services.orientationSource), []);
    return (
      <div id="simulator">
        <div id="phone">
          <App />
        </div>
        <ControlPanel services={services} scenario={scenario} />
      </div>
    );
  };
  return Simulator;
};
