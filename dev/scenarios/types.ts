import type { FakeServicesOptions } from '@test/fakes/create-fake-services';

export interface Scenario {
  /** The value of the `scenario` query parameter, and the name of its screenshot. */
  id: string;
  path: string;
  options: FakeServicesOptions;
  /** Text that appears once the state is reached. */
  expectedText: string;
}

export const getScenarioUrl = ({ id, path }: Scenario): string =>
  `${path}${path.includes('?') ? '&' : '?'}scenario=${id}`;
