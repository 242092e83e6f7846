import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { navigationRef } from './navigationRef';

const REPORT_LINK = /\/reports\/([0-9a-f-]{36})$/i;

/**
 * Opens the report of a `floortag://reports/{id}` link. A link that arrives before sign-in waits
 * until the returned function is called.
 */
export function useReportLinks(): () => void {
  const waitingReportIdRef = useRef<string | undefined>(undefined);

  const openWaitingReport = useCallback(() => {
    const reportId = waitingReportIdRef.current;
    if (reportId && navigationRef.isReady()) {
      waitingReportIdRef.current = undefined;
      navigationRef.navigate('ReportDetail', { reportId });
    }
  }, []);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      waitingReportIdRef.current = REPORT_LINK.exec(url ?? '')?.[1]?.toLowerCase();
      openWaitingReport();
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [openWaitingReport]);

  return openWaitingReport;
}
