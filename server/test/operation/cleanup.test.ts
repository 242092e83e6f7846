import { existsSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { getPhotoPath } from '../../src/photos/photoFiles.js';
import { DAY_MS } from '../../src/time.js';
import {
  createInvitationFixture,
  postLogin,
  postRefresh,
  postSetPassword,
} from '../support/accountRequests.js';
import { advanceClock } from '../support/clock.js';
import { runDueJobs } from '../support/jobs.js';
import { createPhotoFixture } from '../support/reportFactories.js';
import { database, dependencies } from '../support/testServer.js';

async function runCleanupJob() {
  await dependencies.pool.query(`select graphile_worker.add_job('clean_up')`);
  await runDueJobs();
}

describe('cleanup job', () => {
  it.each(['sessions', 'sessionTokens', 'passwordTokens', 'rateLimits'])(
    'deletes the expired rows of %s',
    async (table) => {
      const { operator } = await createInvitationFixture();
      await postLogin(operator, 'wrong password');
      await runDueJobs();
      advanceClock(91 * DAY_MS);

      await runCleanupJob();

      expect(await database.selectFrom(table).selectAll().execute()).toEqual([]);
    },
  );

  it('keeps the sessions and links that are still valid', async () => {
    const { operator, token } = await createInvitationFixture();
    advanceClock(6 * DAY_MS);

    await runCleanupJob();

    await postRefresh(operator).expect(200);
    await postSetPassword(token).expect(204);
  });

  it('removes the photo files of deleted reports only', async () => {
    const { photo: keptPhoto } = await createPhotoFixture();
    const { operator, report, photo } = await createPhotoFixture();
    await operator.client.delete(`/reports/${report.id}`).expect(204);

    await runCleanupJob();

    expect(existsSync(getPhotoPath(dependencies.config, photo))).toBe(false);
    expect(existsSync(getPhotoPath(dependencies.config, keptPhoto))).toBe(true);
  });
});
