import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/connection.js';
import type { ReportStatus } from '../../src/reports/reportValues.schemas.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import type { SampleModule } from './sampleModules.js';
import type { SeededRandom } from './seededRandom.js';

interface HistoryOptions {
  reportId: string;
  reportedAt: Date;
  ageInDays: number;
  module: SampleModule;
  reviewerId: string;
}

interface StatusStep {
  toStatus: ReportStatus;
  maxDelayMs: number;
  comment?: string;
}

/** Returns more steps for an older report, so that only recent reports are still open. */
function generateStatusSteps(
  random: SeededRandom,
  { ageInDays, module }: HistoryOptions,
): StatusStep[] {
  const steps: StatusStep[] = [
    { toStatus: 'in_progress', maxDelayMs: HOUR_MS, comment: module.progressComment },
    { toStatus: 'resolved', maxDelayMs: 10 * HOUR_MS, comment: module.resolutionComment },
    { toStatus: 'closed', maxDelayMs: 48 * HOUR_MS },
  ];
  if (ageInDays === 0) {
    return steps.slice(0, random.pickItem([0, 0, 1]));
  }
  return steps.slice(0, random.pickItem(ageInDays <= 3 ? [0, 0, 0, 1, 1, 2, 3] : [2, 3, 3]));
}

/** Returns a time after `previous`, by at most `maxDelayMs`, that is not in the future. */
function generateNextTime(random: SeededRandom, previous: Date, maxDelayMs: number): Date {
  const limitMs = Math.min(maxDelayMs, (Date.now() - previous.getTime()) / 2);
  return new Date(previous.getTime() + random.nextInteger(limitMs / 5, limitMs));
}

/** Adds an occasional edit, then status changes with comments, and updates the report to match. */
export async function seedHistory(
  database: Database,
  random: SeededRandom,
  options: HistoryOptions,
): Promise<void> {
  const { reportId, reviewerId } = options;
  let status: ReportStatus = 'open';
  let revision = 1;
  let at = options.reportedAt;
  let resolvedAt: Date | null = null;

  if (random.nextBoolean(0.1)) {
    revision += 1;
    at = generateNextTime(random, at, 10 * MINUTE_MS);
    const edit = { reportId, id: randomUUID(), revision, at };
    await database.insertInto('reportEdits').values(edit).execute();
  }

  for (const { toStatus, maxDelayMs, comment } of generateStatusSteps(random, options)) {
    revision += 1;
    at = generateNextTime(random, at, maxDelayMs);
    const change = { revision, fromStatus: status, toStatus, byId: reviewerId, at };
    await database
      .insertInto('statusChanges')
      .values({ reportId, id: randomUUID(), ...change })
      .execute();
    if (comment && random.nextBoolean(0.7)) {
      await database
        .insertInto('comments')
        .values({ reportId, id: randomUUID(), authorId: reviewerId, text: comment, createdAt: at })
        .execute();
    }
    status = toStatus;
    if (status === 'resolved') {
      resolvedAt = at;
    }
  }

  await database
    .updateTable('reports')
    .set({ status, revision, updatedAt: at, resolvedAt })
    .where('id', '=', reportId)
    .execute();
}
