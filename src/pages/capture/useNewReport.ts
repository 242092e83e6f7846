import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Site } from '../../api/generatedApi';
import {
  useReportForm,
  type ReportFormController,
} from '../../components/reportForm/useReportForm';
import type { ReportContent } from '../../domain/report';
import { isFormEmpty } from '../../domain/reportForm';
import { useOutboxChange } from '../../hooks/useOutboxChange';
import { siteSelected } from '../../redux/cacheSlice';
import { navigationRef } from '../../routes/navigationRef';
import { useBootstrap, useRuntime, useUserSession } from '../../services/contexts';
import type { Draft } from '../../services/DraftStore';
import { logWarning } from '../../services/logWarning';
import { confirmSave } from './confirmSave';

interface NewReportState {
  controller: ReportFormController;
  site: Site;
  isSaving: boolean;
  changeSite(siteId: string): void;
  saveReport(): Promise<void>;
}

function logDraftError(error: unknown): void {
  logWarning('Writing a draft', error);
}

/** Keeps `draft` stored while the form is filled, and turns it into a report on save. */
export function useNewReport(draft: Draft): NewReportState {
  const { reportId, module } = draft;
  const navigation = useNavigation();
  const { store } = useRuntime();
  const { outbox, drafts } = useUserSession();
  const { user, sites } = useBootstrap();
  const controller = useReportForm({
    reportId,
    fields: module.fields,
    initialValues: draft.formValues,
  });
  const { form } = controller;
  const [site, setSite] = useState(draft.site);
  const isSavedRef = useRef(false);

  const storeDraft = useEffectEvent(() => {
    const formValues = structuredClone(form.getValues());
    if (isSavedRef.current || isFormEmpty(formValues)) {
      drafts.deleteDraft(reportId).catch(logDraftError);
    } else {
      drafts
        .saveDraft({ ...draft, site, formValues, updatedAt: new Date().toISOString() })
        .catch(logDraftError);
    }
  });
  // A photo may finish importing after the operator has left the form.
  const waitForImports = useEffectEvent(controller.waitForImports);
  useEffect(() => storeDraft(), [site]);
  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => storeDraft(),
    });
    return () => {
      void waitForImports().then(unsubscribe);
    };
  }, [form]);

  async function enqueueReport(content: ReportContent): Promise<void> {
    if (isSavedRef.current) {
      return;
    }
    await outbox.enqueueReport({ id: reportId, module, site, author: user, content });
    isSavedRef.current = true;
    drafts.deleteDraft(reportId).catch(logDraftError);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    confirmSave(store, {
      label: 'Report another',
      onPress: () => navigationRef.navigate('ScanLabel', { moduleId: module.id }),
    });
  }

  const [saveReport, isSaving] = useOutboxChange(() => controller.submitForm(enqueueReport));
  return {
    controller,
    site,
    isSaving,
    saveReport,
    changeSite(siteId) {
      setSite(sites.find(({ id }) => id === siteId) ?? site);
      store.dispatch(siteSelected(siteId));
    },
  };
}
