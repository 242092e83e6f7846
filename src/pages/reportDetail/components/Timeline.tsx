import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { STATUS_BADGES } from '../../../components/StatusBadge';
import { formatDayAndTime } from '../../../domain/dates';
import type { LocalReport } from '../../../domain/report';
import { joinParts } from '../../../domain/text';
import type { OutboxItem } from '../../../outbox/records';
import { useBootstrap } from '../../../services/contexts';
import { SPACING } from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';
import { buildTimeline, type TimelineEntry } from '../buildTimeline';

const DELIVERY_BADGES = {
  pending: { label: 'Pending', tone: 'amber', icon: Clock },
  rejected: { label: 'Not accepted', tone: 'red', icon: Warning2 },
} as const;

function EntryText({ entry, actorName }: { entry: TimelineEntry; actorName: string }): ReactNode {
  const styles = useStyles();
  if (entry.kind === 'comment') {
    return (
      <AppText variant="detail" selectable style={styles.comment}>
        {entry.text}
      </AppText>
    );
  }
  const actor = <AppText variant="label">{actorName}</AppText>;
  if (entry.kind === 'status') {
    const { label, tone } = STATUS_BADGES[entry.to];
    return (
      <AppText variant="detail">
        {actor} changed {entry.from ? STATUS_BADGES[entry.from].label : 'the status'} to{' '}
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      </AppText>
    );
  }
  return (
    <AppText variant="detail">
      {actor} {entry.kind === 'creation' ? 'reported this' : 'edited the report'}
    </AppText>
  );
}

export function Timeline({
  report,
  queuedItems,
}: {
  report: LocalReport;
  queuedItems: OutboxItem[];
}): ReactNode {
  const styles = useStyles();
  const { user } = useBootstrap();
  return (
    <Card>
      {buildTimeline(report, queuedItems, user).map((entry) => {
        const actorName = entry.actor.id === user.id ? 'You' : entry.actor.displayName;
        return (
          <Row key={entry.id} gap={10} style={styles.entry}>
            <Avatar name={entry.actor.displayName} size={36} />
            <Column isFlexible gap={2}>
              <EntryText entry={entry} actorName={actorName} />
              <Row gap={SPACING.small}>
                <AppText variant="caption" tone="secondary">
                  {joinParts(entry.kind === 'comment' && actorName, formatDayAndTime(entry.at))}
                </AppText>
                {entry.delivery && <Badge {...DELIVERY_BADGES[entry.delivery]} />}
              </Row>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  entry: { alignItems: 'flex-start' },
  comment: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderRadius: 14,
    backgroundColor: colors.input,
  },
}));
