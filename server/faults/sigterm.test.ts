import { expect, it } from 'vitest';
import { NO_DATA_LOSS, runFaultScenario } from './support/scenario.js';

it('exits cleanly on SIGTERM and sends each email once in a rolling restart', async () => {
  const exitCodes = [];

  const outcome = await runFaultScenario(
    async ({ instances, load }) => {
      for (const instance of instances) {
        exitCodes.push(await instance.stopWithSignal('SIGTERM'));
        await instance.restart();
        await load.waitForReports();
      }
    },
    { instanceCount: 2 },
  );

  expect(exitCodes).toEqual([0, 0]);
  expect(outcome).toMatchObject({ ...NO_DATA_LOSS, failureKinds: ['network'], repeatedEmails: 0 });
});
