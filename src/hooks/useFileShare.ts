import { useEffect, useRef, useState } from 'react';
import { describeFailure, isApiFailure } from '../api/failures';
import { useRuntime, useUserSession } from '../services/contexts';
import { getDeviceTimeZone } from '../services/deviceLocale';

export interface ServerFile {
  url: string;
  params?: object;
  fileName: string;
  mimeType: string;
}

interface FileShareListener {
  onShared?(): void;
  /** `reason` is in the user's words. A cancellation is not a failure. */
  onFailure(reason: string): void;
}

interface FileShare {
  /** Null while no file is being downloaded or shared. */
  downloadedBytes: number | null;
  shareFile(file: ServerFile): Promise<void>;
  cancelDownload(): void;
}

/** Downloads a file, with its times in the device's time zone, and opens the share sheet. */
export function useFileShare({ onShared, onFailure }: FileShareListener): FileShare {
  const { adapters, apiClient } = useRuntime();
  const { client } = useUserSession();
  const [downloadedBytes, setDownloadedBytes] = useState<number | null>(null);
  // A timeout aborts the controller too, so a cancellation is marked by clearing this ref.
  const controllerRef = useRef<AbortController | null>(null);

  function cancelDownload(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setDownloadedBytes(null);
  }
  useEffect(() => cancelDownload, []);

  async function shareFile({ url, params, fileName, mimeType }: ServerFile): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    const isActive = (): boolean => controllerRef.current === controller;
    controllerRef.current = controller;
    setDownloadedBytes(0);
    try {
      const fileUri = await client.downloadFile(fileName, {
        url: apiClient.resolveUrl(url, { ...params, timeZone: getDeviceTimeZone() }),
        controller,
        onProgress: (transferredBytes) => isActive() && setDownloadedBytes(transferredBytes),
      });
      if (isActive()) {
        await adapters.sharing.shareFile(fileUri, mimeType);
        onShared?.();
      }
    } catch (error) {
      if (isActive()) {
        onFailure(isApiFailure(error) ? describeFailure(error) : 'The download did not finish');
      }
    }
    if (isActive()) {
      controllerRef.current = null;
      setDownloadedBytes(null);
    }
  }

  return { downloadedBytes, shareFile, cancelDownload };
}
