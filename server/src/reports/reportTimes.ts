import { DAY_MS } from '../time.js';

const MAX_CLOCK_OFFSET_MS = DAY_MS;

export interface ReportTimes {
  createdAt: Date;
  receivedAt: Date;
  reportedAt: Date;
  clockMismatch: boolean;
}

/**
 * The clock is judged by `sentAt`, so that time spent offline is no mismatch. A clock that was
 * corrected between saving and sending shows as a report that predates its module version.
 */
export function computeReportTimes(
  { createdAt, sentAt }: { createdAt: Date; sentAt: Date },
  versionCreatedAt: Date,
): ReportTimes {
  const receivedAt = new Date();
  const clockMismatch =
    Math.abs(sentAt.getTime() - receivedAt.getTime()) > MAX_CLOCK_OFFSET_MS ||
    versionCreatedAt.getTime() - createdAt.getTime() > MAX_CLOCK_OFFSET_MS;
  const reportedAt = clockMismatch || createdAt > receivedAt ? receivedAt : createdAt;
  return { createdAt, receivedAt, reportedAt, clockMismatch };
}
