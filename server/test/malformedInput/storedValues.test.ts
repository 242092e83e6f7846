import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { jpeg } from '../access/validRequests.js';
import {
  createModuleFixture,
  createTestReport,
  putPhoto,
  putReport,
} from '../support/reportFactories.js';
import { createByteMutationArbitrary, textArbitrary } from './arbitraries.js';
import { checkProperty } from './checkProperty.js';

async function expectReadable(user, urls) {
  for (const url of urls) {
    const response = await user.client.get(url);
    expect(response.status, url).toBe(200);
  }
}

describe('input that the server has accepted', () => {
  it('can be read and exported, whatever its text', async () => {
    const fixture = await createModuleFixture();

    await checkProperty(textArbitrary, async (text) => {
      const response = await putReport(fixture.operator, fixture, {
        reference: text,
        labelValues: { '10': text, '15': text, '3102': text },
        values: { [fixture.textField.id]: text },
      });
      fc.pre(response.status !== 400);

      await expectReadable(fixture.reviewer, [
        '/reports',
        `/reports/${response.body.id}/pdf`,
        '/exports/reports?format=csv',
        '/exports/reports?format=xlsx',
      ]);
    });
  });

  it('gives a thumbnail and a PDF, however damaged its photo', async () => {
    const fixture = await createModuleFixture();

    await checkProperty(createByteMutationArbitrary(jpeg), async (damagedJpeg) => {
      const photoId = randomUUID();
      const values = { [fixture.photosField.id]: [photoId] };
      const report = await createTestReport(fixture.operator, fixture, { values });
      const response = await putPhoto(fixture.operator, report, photoId, damagedJpeg);
      fc.pre(response.status !== 400);

      await expectReadable(fixture.reviewer, [
        `/reports/${report.id}/photos/${photoId}?size=thumbnail`,
        `/reports/${report.id}/pdf`,
      ]);
    });
  });
});
