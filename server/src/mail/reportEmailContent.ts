import { describeFieldValues, describeLabelValues } from '../reports/describeValues.js';
import type { Report } from '../reports/reports.schemas.js';
import type { ReportStatus } from '../reports/reportValues.schemas.js';
import { STATUS_LABELS } from '../reports/statusLabels.js';
import type { User } from '../users/users.schemas.js';
import type { EmailContent, Tone } from './email.js';

const STATUS_TONES: Record<ReportStatus, Tone> = {
  open: 'orange',
  in_progress: 'blue',
  resolved: 'green',
  closed: 'gray',
};

const SETTINGS_HINT = 'You can turn these emails off in the app.';

export interface ReportContext {
  recipient: User;
  report: Report;
  /** The time zone of the report's site. */
  timeZone: string;
  url: string;
}

function formatTime(time: Date, timeZone: string): string {
  return time.toLocaleString('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
    timeZoneName: 'short',
  });
}

function formatSubject(event: string, report: Report): string {
  const { moduleName, reportNumber, siteName, reference } = report;
  const subject = `${event}: ${moduleName} #${reportNumber} at ${siteName}`;
  return reference ? `${subject} (${reference})` : subject;
}

function describeReport({
  report,
  url,
}: ReportContext): Pick<EmailContent, 'title' | 'subtitle' | 'rows' | 'action'> {
  return {
    title: report.moduleName,
    subtitle: `#${report.reportNumber} · ${report.siteName}`,
    rows: [
      ...(report.reference ? [{ label: 'Reference', text: report.reference }] : []),
      ...describeFieldValues(report),
      ...describeLabelValues(report.labelValues).filter(({ text }) => text !== report.reference),
    ],
    action: { label: 'Open in Floortag', url },
  };
}

export function describeNewReport(context: ReportContext): EmailContent {
  const { report, timeZone } = context;
  return {
    ...describeReport(context),
    subject: formatSubject('New report', report),
    badge: { text: 'New report', tone: 'orange' },
    introduction: `${report.authorName} reported this on ${formatTime(report.reportedAt, timeZone)}.`,
    footer: `You follow ${report.moduleName} at ${report.siteName}. ${SETTINGS_HINT}`,
  };
}

export function describeStatusChange(
  context: ReportContext,
  change: Report['statusChanges'][number],
): EmailContent {
  const { report, timeZone } = context;
  const badge = { text: STATUS_LABELS[change.to], tone: STATUS_TONES[change.to] };
  const transition = `from ${STATUS_LABELS[change.from]} to ${badge.text}`;
  const latestComment = report.comments.at(-1);
  return {
    ...describeReport(context),
    subject: formatSubject(badge.text, report),
    badge,
    introduction: `${change.byName} changed the status ${transition} on ${formatTime(change.at, timeZone)}.`,
    quotation: latestComment && {
      text: latestComment.text,
      source: `Latest comment, by ${latestComment.authorName}`,
    },
    footer: `You commented on this report. ${SETTINGS_HINT}`,
  };
}
