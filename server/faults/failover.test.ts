import { expect, it } from 'vitest';
import { NO_DATA_LOSS, runFaultScenario } from './support/scenario.js';

it('loses nothing when one of two instances is killed and not restarted', async () => {
  const outcome = await runFaultScenario(
    ({ instances }) => instances[0].stopWithSignal('SIGKILL'),
    {
      instanceCount: 2,
    },
  );

  expect(outcome).toMatchObject({ ...NO_DATA_LOSS, failureKinds: ['network'] });
});
