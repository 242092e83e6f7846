import type { ReportStatus, User } from '../../api/generatedApi';
import type { LocalReport } from '../../domain/report';
import type { OutboxItem } from '../../outbox/records';
import { listUnappliedItems } from '../../outbox/recordState';
import { isItemRejected } from '../../outbox/retryPolicy';

type TimelineEvent =
  | { kind: 'creation' | 'edit' }
  | { kind: 'status'; from?: ReportStatus; to: ReportStatus }
  | { kind: 'comment'; text: string };

export type TimelineEntry = TimelineEvent & {
  id: string;
  actor: Pick<User, 'id' | 'displayName'>;
  at: string;
  /** Set while the server does not have the entry. */
  delivery?: 'pending' | 'rejected';
};

/** Returns the creation, then the stored events by time, then the user's queued ones. */
export function buildTimeline(
  report: LocalReport,
  queuedItems: OutboxItem[],
  user: User,
): TimelineEntry[] {
  const author = { id: report.authorId, displayName: report.authorName };
  const storedEntries: TimelineEntry[] = [];
  for (const { id, at } of report.edits) {
    storedEntries.push({ kind: 'edit', id, at, actor: author });
  }
  for (const { id, at, from, to, byId, byName } of report.statusChanges) {
    storedEntries.push({
      kind: 'status',
      id,
      at,
      from,
      to,
      actor: { id: byId, displayName: byName },
    });
  }
  for (const { id, createdAt, text, authorId, authorName } of report.comments) {
    storedEntries.push({
      kind: 'comment',
      id,
      at: createdAt,
      text,
      actor: { id: authorId, displayName: authorName },
    });
  }
  storedEntries.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));

  const queuedEntries = listUnappliedItems(report, queuedItems)
    .filter((item) => item.kind === 'edit' || item.kind === 'status' || item.kind === 'comment')
    .map((item): TimelineEntry => ({
      ...item,
      actor: user,
      at: item.queuedAt,
      delivery: isItemRejected(item) ? 'rejected' : 'pending',
    }));

  return [
    { kind: 'creation', id: report.id, at: report.reportedAt, actor: author },
    ...storedEntries,
    ...queuedEntries,
  ];
}
