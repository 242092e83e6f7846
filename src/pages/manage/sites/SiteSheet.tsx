import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../../api/api';
import type { Site, SiteInput } from '../../../api/generatedApi';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Row } from '../../../components/Layout';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { FOOTER_BUTTON } from '../../../components/Screen';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getDeviceTimeZone } from '../../../services/deviceLocale';
import { playSuccessHaptic } from '../../../services/haptics';
import { showToast } from '../../../services/showToast';
import { SPACING } from '../../../theme/tokens';
import { FormSheet } from '../components/FormSheet';
import { findNameError, omitValidationFailure, setServerErrors } from '../formErrors';
import { DeleteSiteSheet } from './DeleteSiteSheet';
import { TimeZoneField } from './TimeZoneField';

const MAX_SITE_NAME_LENGTH = 60;

/** Edits `site`, or adds a site when it is undefined. */
export function SiteSheet({ site, onClose }: { site?: Site; onClose(): void }): ReactNode {
  const form = useForm<SiteInput>({
    defaultValues: { name: site?.name ?? '', timeZone: site?.timeZone ?? getDeviceTimeZone() },
  });
  const [createSite, creation] = api.useCreateSiteMutation();
  const [updateSite, update] = api.useUpdateSiteMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const [saveSite, isSaving] = useAsyncAction(
    form.handleSubmit(async (siteInput) => {
      const { data, error } = site
        ? await updateSite({ id: site.id, siteChanges: siteInput })
        : await createSite({ siteInput });
      if (data) {
        onClose();
        playSuccessHaptic();
        showToast({
          kind: 'success',
          title: site ? 'Site saved' : 'Site added',
          detail: data.name,
        });
      } else {
        setServerErrors(form, error, ['name', 'timeZone']);
      }
    }),
  );

  if (site && isConfirmingDeletion) {
    return (
      <DeleteSiteSheet
        site={site}
        onDeleted={onClose}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    );
  }
  return (
    <FormSheet
      title={site ? 'Edit site' : 'Add a site'}
      hasChanges={form.formState.isDirty}
      discardMessage="The name and time zone that you entered have not been saved."
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="What your team calls it"
        autoCapitalize="words"
        returnKeyType="done"
        findError={(name) => findNameError(name, MAX_SITE_NAME_LENGTH)}
      />
      <TimeZoneField control={form.control} />
      <RequestErrorBanner error={omitValidationFailure(creation.error ?? update.error)} />
      <Row gap={SPACING.small} style={{ flexWrap: 'wrap', marginTop: 4 }}>
        {site && (
          <Button
            label="Delete"
            variant="destructive"
            icon={Trash}
            isDisabled={isSaving}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
        <Button
          label={site ? 'Save site' : 'Add site'}
          isBusy={isSaving}
          style={FOOTER_BUTTON}
          onPress={saveSite}
        />
      </Row>
    </FormSheet>
  );
}
