import { SCENARIOS } from '../../dev/scenarios';
import { openScenario } from '../support/scenarios';
import { captureState } from '../support/screenshots';

for (const { id } of SCENARIOS) {
  captureState(id, (page) => openScenario(page, id));
}
