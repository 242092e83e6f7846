import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';

const CLIENT_COUNT = 16;
const REPORTS_PER_PHASE = 200;
const PHOTO_SIZE = { width: 400, height: 300, channels: 3 } as const;

function createNoiseJpeg(): Promise<Buffer> {
  const { width, height, channels } = PHOTO_SIZE;
  return sharp(randomBytes(width * height * channels), { raw: PHOTO_SIZE })
    .jpeg()
    .toBuffer();
}

/** Starts clients that send reports with one photo each and, like the app, repeat a failed request. */
export function startLoad({ instances, company: { site, module, operatorToken } }) {
  const acknowledgedReports = [];
  const failures: (number | 'network')[] = [];
  let requestCount = 0;
  let isRunning = true;

  async function attemptPut(path: string, mediaType: string, body: string | Buffer) {
    const { url } = instances[requestCount++ % instances.length];
    const headers = { Authorization: `Bearer ${operatorToken}`, 'Content-Type': mediaType };
    try {
      const response = await fetch(url + path, { method: 'PUT', headers, body });
      await response.json();
      if (!response.ok) {
        failures.push(response.status);
      }
      return response.ok;
    } catch {
      failures.push('network');
      return false;
    }
  }

  async function sendReport() {
    const id = randomUUID();
    const photoId = randomUUID();
    const photoPath = `/reports/${id}/photos/${photoId}`;
    const jpeg = await createNoiseJpeg();
    const body = JSON.stringify({
      moduleId: module.id,
      moduleVersion: module.version,
      siteId: site.id,
      reference: null,
      values: { [module.fields[0].id]: [photoId] },
      createdAt: new Date(),
      sentAt: new Date(),
    });
    await expect.poll(() => attemptPut(`/reports/${id}`, 'application/json', body)).toBe(true);
    await expect.poll(() => attemptPut(photoPath, 'image/jpeg', jpeg)).toBe(true);
    acknowledgedReports.push({ id, photoPath, jpeg });
  }

  const clientRuns = Array.from({ length: CLIENT_COUNT }, async () => {
    while (isRunning) {
      await sendReport();
    }
  });

  async function waitForGrowth(items: unknown[], count: number) {
    const expectedLength = items.length + count;
    await expect.poll(() => items.length).toBeGreaterThanOrEqual(expectedLength);
  }

  return {
    waitForReports: () => waitForGrowth(acknowledgedReports, REPORTS_PER_PHASE),
    waitForFailures: () => waitForGrowth(failures, 10 * CLIENT_COUNT),
    async stop() {
      isRunning = false;
      await Promise.all(clientRuns);
      return { acknowledgedReports, failures };
    },
  };
}
