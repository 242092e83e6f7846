import { expect, it } from 'vitest';
import { NO_DATA_LOSS, runFaultScenario } from './support/scenario.js';

const KILL_COUNT = 3;

it('loses nothing when the server is killed and restarted', async () => {
  const outcome = await runFaultScenario(async ({ instances, load }) => {
    let [instance] = instances;
    for (let index = 0; index < KILL_COUNT; index += 1) {
      await instance.stopWithSignal('SIGKILL');
      instance = await instance.restart();
      await load.waitForReports();
    }
  });

  expect(outcome).toMatchObject({ ...NO_DATA_LOSS, failureKinds: ['network'] });
});
