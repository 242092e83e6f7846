import Buildings from 'iconsax-react-nativejs/dist/cjs/Buildings';
import Category from 'iconsax-react-nativejs/dist/cjs/Category';
import Profile2User from 'iconsax-react-nativejs/dist/cjs/Profile2User';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '../../../api/api';
import type { AdminModule } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import type { IconComponent } from '../../../components/Icon';
import { IconWell } from '../../../components/IconWell';
import { Column, Divider, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatCount } from '../../../domain/text';
import { useBootstrap } from '../../../services/contexts';
import { SPACING } from '../../../theme/tokens';
import type { SectionName } from '../sections';

interface SetupStep {
  section: SectionName;
  icon: IconComponent;
  title: string;
  hint: string;
  /** What the step produced. Undefined until it is done. */
  result: string | undefined;
}

function summarizeNames(names: string[], noun: string): string | undefined {
  return names.length > 1 ? formatCount(names.length, noun) : names[0];
}

/** Returns no steps once the company is set up. */
function useSetupSteps(modules: AdminModule[]): SetupStep[] {
  const { sites, user } = useBootstrap();
  // A company with reports is in use, and its user list may be too long to fetch for this card.
  const hasReports = modules.some(({ reportCount }) => reportCount > 0);
  const { data: users } = api.useListUsersQuery(undefined, { skip: hasReports });
  const colleagues = users?.filter(({ id }) => id !== user.id);
  const hasOpenStep = sites.length === 0 || modules.length === 0 || colleagues?.length === 0;
  if (hasReports || !hasOpenStep) {
    return [];
  }
  const siteNames = sites.map(({ name }) => name);
  const moduleNames = modules.map(({ name }) => name);
  const colleagueNames = colleagues?.map(({ displayName }) => displayName) ?? [];
  return [
    {
      section: 'sites',
      icon: Buildings,
      title: 'Add a site',
      hint: 'A warehouse or a factory',
      result: summarizeNames(siteNames, 'site'),
    },
    {
      section: 'modules',
      icon: Category,
      title: 'Create a module',
      hint: 'The form that operators fill in',
      result: summarizeNames(moduleNames, 'module'),
    },
    {
      section: 'users',
      icon: Profile2User,
      title: 'Invite your team',
      hint: 'Operators and reviewers',
      result: summarizeNames(colleagueNames, 'user'),
    },
  ];
}

interface SetupCardProps {
  modules: AdminModule[];
  onAdd(section: SectionName): void;
}

export function SetupCard({ modules, onAdd }: SetupCardProps): ReactNode {
  const steps = useSetupSteps(modules);
  if (steps.length === 0) {
    return null;
  }
  const openSteps = steps.filter(({ result }) => result === undefined);
  const doneCount = steps.length - openSteps.length;
  return (
    <Card isList style={styles.card}>
      <Column gap={SPACING.small} style={styles.progress}>
        <Row style={styles.heading}>
          <AppText role="heading" variant="bodyStrong">
            Set up Floortag
          </AppText>
          <AppText
            variant="caption"
            tone="secondary"
            style={styles.count}
          >{`${doneCount} of ${steps.length}`}</AppText>
        </Row>
        <ProgressBar fraction={doneCount / steps.length} />
      </Column>
      {steps.map((step) => (
        <Fragment key={step.section}>
          <Divider />
          {step.result === undefined ? (
            <ListRow
              leading={
                <IconWell icon={step.icon} tone={step === openSteps[0] ? 'orange' : 'gray'} />
              }
              title={step.title}
              subtitle={step.hint}
              onPress={() => onAdd(step.section)}
            />
          ) : (
            <ListRow
              leading={<IconWell icon={step.icon} tone="green" />}
              title={step.title}
              subtitle={step.result}
              trailing={<Badge label="Done" tone="green" icon={TickCircle} />}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.gap },
  progress: { paddingTop: 14, paddingBottom: SPACING.gap },
  heading: { justifyContent: 'space-between' },
  count: { flexShrink: 0 },
});
