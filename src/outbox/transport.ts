import type { JsonRequest } from '../api/ApiClient';
import type { ApiResult } from '../api/classifyResponse';
import type {
  Comment,
  CommentRequest,
  CreateReportRequest,
  EditReportRequest,
  Photo,
  Report,
  StatusChangeRequest,
} from '../api/generatedApi';
import type { SessionClient } from '../api/SessionClient';
import type { LocalReport } from '../domain/report';
import type { PhotoStorage } from '../services/adapters';
import type { OutboxItem } from './records';
import { hasHistoryEntry } from './recordState';
import type { SendOutcome } from './sendOutcomes';

export interface SendRequest {
  report: LocalReport;
  item: OutboxItem;
  sentAt: string;
  /** Receives the uploaded fraction of a photo. */
  onProgress(fraction: number): void;
}

export interface OutboxTransport {
  sendItem(request: SendRequest): Promise<SendOutcome>;
}

type RowItem = Exclude<OutboxItem, { kind: 'photo' }>;

function buildJsonRequest(report: LocalReport, item: RowItem, sentAt: string): JsonRequest {
  const url = `/reports/${report.id}`;
  switch (item.kind) {
    case 'report': {
      const { moduleId, moduleVersion, siteId, reference, labelValues, values, createdAt } = report;
      const content = { reference, labelValues, values };
      const body: CreateReportRequest = {
        moduleId,
        moduleVersion,
        siteId,
        ...content,
        createdAt,
        sentAt,
      };
      return { method: 'PUT', url, body };
    }
    case 'edit': {
      const body: EditReportRequest = {
        editId: item.id,
        baseRevision: item.baseRevision,
        ...item.content,
      };
      return { method: 'PATCH', url, body };
    }
    case 'delete':
      return { method: 'DELETE', url };
    case 'comment': {
      const body: CommentRequest = { commentId: item.id, text: item.text };
      return { method: 'POST', url: `${url}/comments`, body };
    }
    case 'status': {
      const { id, baseRevision, to } = item;
      const body: StatusChangeRequest = { statusChangeId: id, baseRevision, to };
      return { method: 'POST', url: `${url}/status`, body };
    }
  }
}

function isResource<Resource extends { id: string }>(
  data: object | null,
  id: string,
): data is Resource {
  return data !== null && 'id' in data && data.id === id;
}

/** Only this API's own response acknowledges an item: the matching id, or 204 for a delete. */
function interpretResult({ report, item }: SendRequest, result: ApiResult): SendOutcome {
  if (result.error) {
    return { failureCode: result.error.code };
  }
  const { data } = result;
  const unacknowledged: SendOutcome = { failureCode: 'network' };
  switch (item.kind) {
    case 'delete':
      return data === null ? {} : unacknowledged;
    case 'photo':
      return isResource<Photo>(data, item.id) ? { photo: data } : unacknowledged;
    case 'comment':
      return isResource<Comment>(data, item.id) ? { comment: data } : unacknowledged;
    case 'report':
      return isResource<Report>(data, item.id) ? { report: data } : unacknowledged;
    case 'edit':
    case 'status':
      // A redirect can turn the request into a GET, which also returns the report.
      return isResource<Report>(data, report.id) && hasHistoryEntry(data, item.id)
        ? { report: data }
        : unacknowledged;
  }
}

export function createOutboxTransport(
  client: SessionClient,
  photoStorage: PhotoStorage,
): OutboxTransport {
  async function sendRequest({
    report,
    item,
    sentAt,
    onProgress,
  }: SendRequest): Promise<ApiResult> {
    if (item.kind !== 'photo') {
      return client.sendJson(buildJsonRequest(report, item, sentAt));
    }
    // The native upload reports a missing file as it does a network error, which is retried.
    if (!(await photoStorage.hasPhoto(report.id, item.id))) {
      return { error: { code: 'photo_missing', details: [] } };
    }
    return client.uploadJpeg(photoStorage.getPhotoUri(report.id, item.id), {
      url: `/reports/${report.id}/photos/${item.id}`,
      onProgress: (sentBytes, totalBytes) =>
        onProgress(totalBytes > 0 ? sentBytes / totalBytes : 0),
    });
  }

  return { sendItem: async (request) => interpretResult(request, await sendRequest(request)) };
}
