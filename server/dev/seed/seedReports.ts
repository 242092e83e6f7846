import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Config } from '../../src/config.js';
import type { Database } from '../../src/database/connection.js';
import { parseJpegSize } from '../../src/photos/jpeg.js';
import { writePhotoFile } from '../../src/photos/photoFiles.js';
import { insertPhoto } from '../../src/photos/photos.repository.js';
import type { PhotoKey } from '../../src/photos/photos.schemas.js';
import { buildContentColumns, type ContentColumns } from '../../src/reports/reportContent.js';
import type { FieldValues } from '../../src/reports/reportValues.schemas.js';
import { DAY_MS, HOUR_MS } from '../../src/time.js';
import type { SamplePhotoName } from '../images/scenes.js';
import type { SeededUser } from './seedAccounts.js';
import { SeededRandom } from './seededRandom.js';
import { seedHistory } from './seedHistory.js';
import type { SeededModule } from './seedModules.js';

/** From 29 days ago to today. */
const DAILY_REPORT_COUNTS = [
  5, 7, 4, 6, 3, 2, 6, 8, 5, 6, 7, 3, 2, 7, 6, 4, 4, 6, 3, 7, 5, 1, 0, 6, 8, 5, 9, 7, 3, 5,
];
const SHIFT_END_HOUR = 22;
const SHIFT_DURATION_MS = 16 * HOUR_MS;

interface ReportSeedOptions {
  config: Config;
  companyId: string;
  modules: SeededModule[];
  authors: SeededUser[];
  reviewerId: string;
}

interface ReportTime {
  ageInDays: number;
  reportedAt: Date;
}

/** Returns ascending times in each day's shift. Today's shift is cut short at the present. */
function generateReportTimes(random: SeededRandom): ReportTime[] {
  return DAILY_REPORT_COUNTS.flatMap((reportCount, index) => {
    const ageInDays = DAILY_REPORT_COUNTS.length - 1 - index;
    const midnightMs = new Date(Date.now() - ageInDays * DAY_MS).setHours(0, 0, 0, 0);
    const endMs = Math.min(midnightMs + SHIFT_END_HOUR * HOUR_MS, Date.now());
    const startMs = Math.max(midnightMs, endMs - SHIFT_DURATION_MS);
    return Array.from({ length: reportCount }, () => random.nextInteger(startMs, endMs))
      .sort((first, second) => first - second)
      .map((timeMs) => ({ ageInDays, reportedAt: new Date(timeMs) }));
  });
}

function generateContent(random: SeededRandom, module: SeededModule): ContentColumns {
  const values: FieldValues = {};
  for (const field of module.fields) {
    const value = field.generateValue(random);
    if (value !== undefined) {
      values[field.definition.id] = value;
    }
  }
  const definitions = module.fields.map((field) => field.definition);
  return buildContentColumns(definitions, { ...module.generateReference(random), values });
}

async function seedPhoto(
  database: Database,
  config: Config,
  photo: PhotoKey,
  name: SamplePhotoName = 'pallet',
): Promise<void> {
  const jpeg = await readFile(new URL(`../../../dev/sample-photos/${name}.jpg`, import.meta.url));
  await writePhotoFile(config, photo, jpeg);
  await insertPhoto(database, { ...photo, ...(await parseJpegSize(jpeg)), bytes: jpeg.length });
}

export async function seedReports(
  database: Database,
  { config, companyId, modules, authors, reviewerId }: ReportSeedOptions,
): Promise<void> {
  const random = new SeededRandom();
  const weightedModules = modules.flatMap((module) =>
    Array.from({ length: module.weight }, () => module),
  );
  const reportTimes = generateReportTimes(random);

  for (const [index, { ageInDays, reportedAt }] of reportTimes.entries()) {
    const reportId = randomUUID();
    const module = random.pickItem(weightedModules);
    const author = random.pickItem(authors);
    const content = generateContent(random, module);
    await database
      .insertInto('reports')
      .values({
        ...content,
        id: reportId,
        companyId,
        reportNumber: index + 1,
        moduleId: module.id,
        moduleVersion: 1,
        siteId: random.pickItem(author.siteIds),
        authorId: author.id,
        createdAt: reportedAt,
        receivedAt: reportedAt,
        reportedAt,
      })
      .execute();
    for (const [photoIndex, id] of content.photoIds.entries()) {
      await seedPhoto(database, config, { reportId, id }, module.photoNames[photoIndex]);
    }
    await seedHistory(database, random, { reportId, reportedAt, ageInDays, module, reviewerId });
  }

  const counter = { companyId, lastReportNumber: reportTimes.length };
  await database.insertInto('reportCounters').values(counter).execute();
}
