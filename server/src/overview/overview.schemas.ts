import { z } from 'zod';
import { idSchema, timestampSchema, timeZoneSchema } from '../http/schemas.js';
import { instantSchema } from '../reports/reportValues.schemas.js';
import { DAY_MS } from '../time.js';

/** A leap year, with room for a daylight saving change. */
const MAX_PERIOD_DAYS = 367;
const MIN_PERIOD_YEAR = 2000;

/** Without this condition, zod passes an invalid `from` or `to` to the refinements as a string. */
function hasNoIssues({ issues }: z.core.ParsePayload): boolean {
  return issues.length === 0;
}

export const statusCountsQuerySchema = z.object({ site: idSchema.optional() });
export type StatusCountsQuery = z.infer<typeof statusCountsQuerySchema>;

export const overviewQuerySchema = statusCountsQuerySchema
  .extend({
    from: instantSchema.describe('The inclusive start of the period.'),
    to: instantSchema.describe(
      `The exclusive end, at most ${MAX_PERIOD_DAYS} days after \`from\`.`,
    ),
    timeZone: timeZoneSchema.default('UTC'),
  })
  .refine(({ from }) => from.getUTCFullYear() >= MIN_PERIOD_YEAR, {
    when: hasNoIssues,
    path: ['from'],
    message: `Must not be earlier than the year ${MIN_PERIOD_YEAR}`,
  })
  .refine(
    ({ from, to }) => to > from && to.getTime() - from.getTime() <= MAX_PERIOD_DAYS * DAY_MS,
    {
      when: hasNoIssues,
      path: ['to'],
      message: `Must be later than from, by at most ${MAX_PERIOD_DAYS} days`,
    },
  );
export type OverviewQuery = z.infer<typeof overviewQuerySchema>;

export const statusCountsSchema = z
  .object({
    openCount: z.int().describe('Reports that are open now, whenever they were reported.'),
    inProgressCount: z.int().describe('Reports that are in progress now.'),
  })
  .meta({ id: 'StatusCounts' });
export type StatusCounts = z.infer<typeof statusCountsSchema>;

export const overviewSchema = z
  .object({
    ...statusCountsSchema.shape,
    medianResolutionMs: z
      .number()
      .nullable()
      .describe(
        "From `reportedAt` to the resolution, over the period's resolved and closed reports.",
      ),
    oldestOpenReport: z
      .object({ id: z.uuid(), reportedAt: timestampSchema })
      .nullable()
      .describe('Not limited to the period.'),
    totalCount: z.int().describe('Reports of the period.'),
    days: z
      .array(z.object({ date: z.iso.date(), count: z.int() }))
      .describe('Every day of the period in `timeZone`, oldest first.'),
    modules: z
      .array(z.object({ moduleId: z.uuid(), name: z.string(), icon: z.string(), count: z.int() }))
      .describe('The modules that have reports in the period, highest count first.'),
  })
  .meta({ id: 'Overview' });
export type Overview = z.infer<typeof overviewSchema>;
