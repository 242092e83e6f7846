import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Header';
import { ModuleIcon } from '../../../components/ModuleIcon';
import { ReportForm } from '../../../components/reportForm/ReportForm';
import { FOOTER_BUTTON, Screen } from '../../../components/Screen';
import { SubtitleTrigger } from '../../../components/SelectTrigger';
import { SiteSelect } from '../../../components/SiteSelect';
import { useBootstrap } from '../../../services/contexts';
import type { Draft } from '../../../services/DraftStore';
import { useNewReport } from '../useNewReport';

export function DraftEditor({ draft, banner }: { draft: Draft; banner?: ReactNode }): ReactNode {
  const { controller, site, isSaving, changeSite, saveReport } = useNewReport(draft);
  const hasOtherSites = useBootstrap().sites.some(({ id }) => id !== site.id);
  return (
    <Screen
      header={
        <StackHeader
          title={draft.module.name}
          subtitle={
            hasOtherSites ? (
              <SiteSelect site={site} trigger={SubtitleTrigger} onChange={changeSite} />
            ) : (
              site.name
            )
          }
          trailing={<ModuleIcon iconKey={draft.module.icon} />}
        />
      }
      footer={
        <Button
          label="Save report"
          icon={TickCircle}
          isIconBold
          isBusy={isSaving}
          style={FOOTER_BUTTON}
          onPress={saveReport}
        />
      }
    >
      <ReportForm controller={controller} banner={banner} />
    </Screen>
  );
}
