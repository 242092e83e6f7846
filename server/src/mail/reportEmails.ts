import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { REVIEWER_ROLES } from '../http/authenticate.js';
import { isStatusEmailEnabled, isSubscribed } from '../notifications/notifications.repository.js';
import { findReportInScope } from '../reports/reportDetail.repository.js';
import { getSiteTimeZone } from '../sites/sites.repository.js';
import { findUser } from '../users/users.repository.js';
import type { Email } from './email.js';
import {
  describeNewReport,
  describeStatusChange,
  type ReportContext,
} from './reportEmailContent.js';

const newReportJobSchema = z.object({ reportId: z.string(), userId: z.string() });
const statusChangeJobSchema = newReportJobSchema.extend({ statusChangeId: z.string() });

/** Returns undefined if the report is deleted, or if the user may no longer review it. */
async function findReportContext(
  { database, config }: Dependencies,
  reportId: string,
  userId: string,
): Promise<ReportContext | undefined> {
  const recipient = await findUser(database, 'id', userId);
  if (!recipient?.active || !REVIEWER_ROLES.includes(recipient.role)) {
    return undefined;
  }
  const report = await findReportInScope(database, recipient, reportId);
  if (!report) {
    return undefined;
  }
  const timeZone = await getSiteTimeZone(database, report.siteId);
  return { recipient, report, timeZone, url: `${config.PUBLIC_URL}/open/reports/${reportId}` };
}

export async function composeNewReportEmail(
  dependencies: Dependencies,
  payload: unknown,
): Promise<Email | undefined> {
  const { reportId, userId } = newReportJobSchema.parse(payload);
  const context = await findReportContext(dependencies, reportId, userId);
  if (!context || !(await isSubscribed(dependencies.database, userId, context.report))) {
    return undefined;
  }
  return {
    id: `report.${reportId}.${userId}`,
    recipient: context.recipient,
    content: describeNewReport(context),
  };
}

export async function composeStatusChangeEmail(
  dependencies: Dependencies,
  payload: unknown,
): Promise<Email | undefined> {
  const { reportId, statusChangeId, userId } = statusChangeJobSchema.parse(payload);
  const context = await findReportContext(dependencies, reportId, userId);
  const change = context?.report.statusChanges.find(({ id }) => id === statusChangeId);
  if (!context || !change || !(await isStatusEmailEnabled(dependencies.database, userId))) {
    return undefined;
  }
  return {
    id: `status.${reportId}.${change.revision}.${userId}`,
    recipient: context.recipient,
    content: describeStatusChange(context, change),
  };
}
