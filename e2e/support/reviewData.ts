import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createApiClient } from './server';

export const PALLET_NUMBER = '340123450000000017';

/** The reference and label values of the preview's sample pallet label. */
export const PALLET_LABEL = {
  reference: PALLET_NUMBER,
  labelValues: { '00': PALLET_NUMBER, '10': 'L2611A' },
};

/** Sends a "Damaged pallet" report through the API, and returns it. */
export async function sendReport(
  author,
  { siteName = 'North DC', valuesByLabel = {}, ...request } = {},
) {
  const client = await createApiClient(author);
  const { sites, modules } = (await client.get('/bootstrap')).data;
  const module = modules.find(({ icon }) => icon === 'damaged-box');
  const values = Object.entries({ Damage: 'Crushed', ...valuesByLabel }).map(([label, value]) => [
    module.fields.find((field) => field.label === label).id,
    value,
  ]);
  const response = await client.put(`/reports/${randomUUID()}`, {
    moduleId: module.id,
    moduleVersion: module.version,
    siteId: sites.find(({ name }) => name === siteName).id,
    values: Object.fromEntries(values),
    createdAt: new Date(),
    sentAt: new Date(),
    ...request,
  });
  return response.data;
}

export async function sendPhoto(author, report, photoId: string, sampleName: string) {
  const client = await createApiClient(author);
  const jpeg = await readFile(`dev/sample-photos/${sampleName}.jpg`);
  await client.put(`/reports/${report.id}/photos/${photoId}`, jpeg, {
    headers: { 'Content-Type': 'image/jpeg' },
  });
}

/** Moves a newly sent report through each of `statuses`. */
export async function sendStatusChanges(reviewer, report, statuses: string[]) {
  const client = await createApiClient(reviewer);
  for (const [index, to] of statuses.entries()) {
    await client.post(`/reports/${report.id}/status`, {
      statusChangeId: randomUUID(),
      baseRevision: report.revision + index,
      to,
    });
  }
}

export async function sendComment(reviewer, report, text: string) {
  const client = await createApiClient(reviewer);
  await client.post(`/reports/${report.id}/comments`, { commentId: randomUUID(), text });
}
