import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useBootstrap } from '../../services/contexts';
import { SPACING } from '../../theme/tokens';
import { ModulesSection } from './modules/ModulesSection';
import { NewModuleSheet } from './modules/NewModuleSheet';
import { SECTION_OPTIONS, type SectionName } from './sections';
import { SiteSheet } from './sites/SiteSheet';
import { SitesSection } from './sites/SitesSection';
import { InviteSheet } from './users/InviteSheet';
import { UsersSection } from './users/UsersSection';

const SECTIONS = {
  modules: { Section: ModulesSection, AddSheet: NewModuleSheet, addLabel: 'New module' },
  users: { Section: UsersSection, AddSheet: InviteSheet, addLabel: 'Invite a user' },
  sites: { Section: SitesSection, AddSheet: SiteSheet, addLabel: 'New site' },
};

export function ManageScreen(): ReactNode {
  const { company } = useBootstrap();
  const [sectionName, setSectionName] = useState<SectionName>('modules');
  // The setup card opens the sheet of any section, so this may differ from `sectionName`.
  const [addSheetName, setAddSheetName] = useState<SectionName | null>(null);
  const { Section, addLabel } = SECTIONS[sectionName];
  const AddSheet = addSheetName && SECTIONS[addSheetName].AddSheet;
  return (
    <Screen
      header={
        <TabHeader
          title="Manage"
          subtitle={company.name}
          trailing={
            <IconButton
              label={addLabel}
              icon={Add}
              variant="neutral"
              onPress={() => setAddSheetName(sectionName)}
            />
          }
        />
      }
    >
      <View style={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap }}>
        <SegmentedControl<SectionName>
          label="Section"
          options={SECTION_OPTIONS}
          value={sectionName}
          onChange={setSectionName}
        />
      </View>
      <Section onAdd={setAddSheetName} />
      {AddSheet && <AddSheet onClose={() => setAddSheetName(null)} />}
    </Screen>
  );
}
