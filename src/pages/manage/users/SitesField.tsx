import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { InvitationInput } from '../../../api/generatedApi';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { OptionButtons } from '../../../components/OptionButtons';
import { useBootstrap } from '../../../services/contexts';

const MAX_SITES_WITHOUT_SELECT_ALL = 4;

interface SitesFieldProps {
  control: Control<InvitationInput>;
  isRequired: boolean;
}

export function SitesField({ control, isRequired }: SitesFieldProps): ReactNode {
  const { sites } = useBootstrap();
  const {
    field: { value: selectedIds, onChange },
    fieldState,
  } = useController({
    control,
    name: 'siteIds',
    rules: { required: isRequired && 'Choose at least one site' },
  });
  const siteIds = sites.map(({ id }) => id);
  const hasAllSites = siteIds.every((id) => selectedIds.includes(id));

  /** Sorted like the server's `siteIds`, so that undoing a change leaves the form clean. */
  function selectSites(ids: string[]): void {
    onChange(siteIds.filter((id) => ids.includes(id)).sort());
  }

  function toggleSite(siteId: string): void {
    selectSites(
      selectedIds.includes(siteId)
        ? selectedIds.filter((id) => id !== siteId)
        : [...selectedIds, siteId],
    );
  }

  if (sites.length === 0) {
    return (
      <Banner
        tone={fieldState.invalid ? 'red' : 'amber'}
        message="Add a site first. Operators and reviewers need one."
      />
    );
  }
  return (
    <FormField
      label="Sites"
      hint={`${selectedIds.length} of ${sites.length}`}
      error={fieldState.error?.message}
    >
      {sites.length > MAX_SITES_WITHOUT_SELECT_ALL && (
        <Button
          label={hasAllSites ? 'Clear selection' : 'Select all sites'}
          variant="secondary"
          isCompact
          style={{ marginBottom: 4 }}
          onPress={() => selectSites(hasAllSites ? [] : siteIds)}
        />
      )}
      <OptionButtons
        label="Sites"
        allowsMultiple
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValues={selectedIds}
        isInvalid={fieldState.invalid}
        onPress={toggleSite}
      />
      {!isRequired && selectedIds.length === 0 && (
        <Banner message="Without a site, they cannot file or review reports" />
      )}
    </FormField>
  );
}
