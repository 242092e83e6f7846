import { expect, it } from 'vitest';
import { NO_DATA_LOSS, runFaultScenario } from './support/scenario.js';

it('returns 500 and recovers when PostgreSQL restarts cleanly and after a crash', async () => {
  const outcome = await runFaultScenario(async ({ cluster, load }) => {
    for (const shutdownMode of ['fast', 'immediate']) {
      await cluster.stop(shutdownMode);
      await load.waitForFailures();
      await cluster.start();
      await load.waitForReports();
    }
  });

  expect(outcome).toMatchObject({ ...NO_DATA_LOSS, failureKinds: [500] });
});
