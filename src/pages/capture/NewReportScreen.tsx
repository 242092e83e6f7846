import { randomUUID } from 'expo-crypto';
import Category from 'iconsax-react-nativejs/dist/cjs/Category';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { useState, type ReactNode } from 'react';
import type { Module, Site } from '../../api/generatedApi';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { formatRecentTime } from '../../domain/dates';
import { convertContentToForm, type ReferenceValues } from '../../domain/reportForm';
import { useActiveModules, useCurrentSite } from '../../hooks/useCaptureOptions';
import type { StackScreenProps } from '../../routes/paramLists';
import { useRuntime, useUserSession } from '../../services/contexts';
import { getDecimalSeparator } from '../../services/deviceLocale';
import type { Draft } from '../../services/DraftStore';
import { logWarning } from '../../services/logWarning';
import { DraftEditor } from './components/DraftEditor';

function createDraft(module: Module, site: Site, scan: ReferenceValues | undefined): Draft {
  const content = { reference: null, labelValues: {}, values: {}, ...scan };
  const formValues = convertContentToForm(module.fields, content, getDecimalSeparator());
  return { reportId: randomUUID(), module, site, formValues, updatedAt: new Date().toISOString() };
}

export function NewReportScreen({ navigation, route }: StackScreenProps<'NewReport'>): ReactNode {
  const { moduleId, scan } = route.params;
  const { store } = useRuntime();
  const { drafts } = useUserSession();
  const module = useActiveModules().find(({ id }) => id === moduleId);
  const site = useCurrentSite();
  const [newDraft] = useState(() => module && site && createDraft(module, site, scan));
  const [storedDraft, setStoredDraft] = useState(() =>
    store.getState().drafts.find((draft) => draft.module.id === moduleId),
  );
  // A new scan never merges into an old draft, so the operator chooses between them.
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(scan !== undefined);

  function discardDraft({ reportId }: Draft): void {
    drafts.deleteDraft(reportId).catch((error) => logWarning('Deleting a draft', error));
    setStoredDraft(undefined);
  }

  if (storedDraft) {
    const draftTime = formatRecentTime(storedDraft.updatedAt);
    const draftReference =
      storedDraft.formValues.reference && ` for ${storedDraft.formValues.reference}`;
    return (
      <>
        <DraftEditor
          key={storedDraft.reportId}
          draft={storedDraft}
          banner={
            <Banner
              icon={Edit2}
              message={`Draft from ${draftTime}`}
              action={{ label: 'Discard', onPress: () => setIsConfirmingDiscard(true) }}
            />
          }
        />
        {isConfirmingDiscard && (
          <ConfirmSheet
            title={scan ? 'You have an unfinished report' : 'Discard this draft?'}
            message={`The draft from ${draftTime}${draftReference} has not been saved. Discarding it deletes its answers and photos.`}
            cancelLabel="Finish the draft"
            confirmLabel={scan ? 'Discard it and use the new scan' : 'Discard the draft'}
            onConfirm={() => discardDraft(storedDraft)}
            onCancel={() => setIsConfirmingDiscard(false)}
          />
        )}
      </>
    );
  }
  if (newDraft) {
    return <DraftEditor key={newDraft.reportId} draft={newDraft} />;
  }
  return (
    <Screen header={<StackHeader title="New report" />}>
      <EmptyState
        icon={Category}
        title={
          module ? 'No site yet, ask your administrator' : 'This module is no longer available'
        }
        message="A report needs an active module and a site."
        action={{ label: 'Back to Home', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
