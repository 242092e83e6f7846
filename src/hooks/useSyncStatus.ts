import { shallowEqual } from 'react-redux';
import { describeFailureCode } from '../api/failures';
import type { OutboxItem, OutboxRecord } from '../outbox/records';
import { findRecordFailure, isDismissible } from '../outbox/recordState';
import { useAppSelector } from '../redux/hooks';
import type { AppState } from '../redux/store';

export type SyncStatus =
  | { state: 'synced' | 'pending' }
  | { state: 'syncing'; photoNumber?: number; photoCount: number; fraction: number }
  | { state: 'failed'; reason: string; isDismissible: boolean };

const REJECTION_BY_KIND: Record<OutboxItem['kind'], string> = {
  report: '',
  photo: '',
  edit: 'Your edit was not applied. ',
  delete: 'Not deleted. ',
  comment: 'Your comment was not added. ',
  status: 'The status was not changed. ',
};

function describeUpload(record: OutboxRecord, photoProgress: number | null): SyncStatus {
  const photoCount = record.localPhotoIds.length;
  if (photoProgress === null) {
    return { state: 'syncing', photoCount, fraction: 0 };
  }
  const sentCount = photoCount - record.items.filter((item) => item.kind === 'photo').length;
  const photoNumber = Math.min(sentCount + 1, photoCount);
  return {
    state: 'syncing',
    photoNumber,
    photoCount,
    fraction: (photoNumber - 1 + photoProgress) / photoCount,
  };
}

function selectSyncStatus({ outbox }: AppState, reportId: string): SyncStatus {
  const record = outbox.recordsByReportId[reportId];
  if (!record) {
    return { state: 'synced' };
  }
  if (outbox.activity?.reportId === reportId) {
    return describeUpload(record, outbox.activity.photoProgress);
  }
  const failure = findRecordFailure(record);
  if (!failure) {
    return { state: 'pending' };
  }
  const { item, code } = failure;
  const prefix = isDismissible(item) ? REJECTION_BY_KIND[item.kind] : '';
  return {
    state: 'failed',
    reason: prefix + describeFailureCode(code),
    isDismissible: isDismissible(item),
  };
}

/** Subscribes to one report, so that upload progress renders only that report's row. */
export function useSyncStatus(reportId: string): SyncStatus {
  return useAppSelector((state) => selectSyncStatus(state, reportId), shallowEqual);
}
