import { createServerReport, getServerReport } from '../../dev/testing/factories';
import { startPhone } from '../../dev/testing/HeadlessPhone';
import { ApiClient } from '../api/ApiClient';
import { classifyResponse } from '../api/classifyResponse';
import { listPhotoIds } from '../domain/report';
import { createItem } from './records';
import { createOutboxTransport } from './transport';

const OUTBOX_REQUEST = /^(PUT|PATCH|POST|DELETE) \/reports\//;
const PHOTO_REQUEST = /^PUT .*\/photos\//;

/** Returns names such as `PUT` and `POST comments`. */
function listRequestNames(server) {
  return server.listRequests(OUTBOX_REQUEST).map(({ requestLine }) => {
    const [method, , , collection = ''] = requestLine.split('/');
    return (method + collection).trim();
  });
}

describe('send order', () => {
  it("sends every report's row before any photo", async () => {
    const phone = await startPhone({ isOffline: true });
    await phone.saveReport({ photoCount: 1 });
    await phone.saveReport({ photoCount: 1 });

    await phone.reconnect();

    expect(listRequestNames(phone.server)).toEqual(['PUT', 'PUT', 'PUT photos', 'PUT photos']);
  });

  it('sends a report that is saved during an upload before the remaining photos', async () => {
    const phone = await startPhone();
    const releaseUpload = phone.server.faults.holdRequests({ match: PHOTO_REQUEST });
    await phone.saveReport({ photoCount: 2 });
    await phone.server.waitForRequests(PHOTO_REQUEST);

    await phone.saveReport();
    releaseUpload();
    await phone.waitForSync();

    expect(listRequestNames(phone.server)).toEqual(['PUT', 'PUT photos', 'PUT', 'PUT photos']);
  });

  it('holds a status change back while the comment before it fails', async () => {
    const phone = await startPhone({ signedInAs: 'reviewer', isOffline: true });
    const report = createServerReport(phone.server);
    await phone.session.outbox.enqueueComment(report, 'Checking');
    await phone.session.outbox.enqueueStatusChange(report, 'resolved', '');
    phone.server.faults.addFault('internal_error', { match: /comments/ });

    await phone.reconnect();

    expect(listRequestNames(phone.server)).toEqual(['POST comments']);
  });

  it('holds a photo back while the edit that adds it fails', async () => {
    const phone = await startPhone();
    phone.server.faults.addFault('internal_error', { match: /^PATCH/ });

    await phone.editReport(createServerReport(phone.server), { photoCount: 1 });
    await phone.waitForSync();

    expect(listRequestNames(phone.server)).toEqual(['PATCH']);
  });

  it('sends the second photo while the first one fails', async () => {
    const phone = await startPhone();
    phone.server.faults.addFault('internal_error', { match: PHOTO_REQUEST, count: 1 });

    const report = await phone.saveReport({ photoCount: 2 });
    await phone.waitForSync();

    const [, secondPhotoId] = listPhotoIds(report.values);
    expect(getServerReport(phone.server, report.id).photos).toMatchObject([{ id: secondPhotoId }]);
  });

  it('sends a report once when triggers overlap', async () => {
    const phone = await startPhone({ isOffline: true });
    await phone.saveReport();

    phone.goOnline();
    phone.returnToForeground();
    await phone.session.processor.processOutbox('manual');

    expect(listRequestNames(phone.server)).toEqual(['PUT']);
  });
});

describe('acknowledgement', () => {
  const unchangedReport = { id: 'report-id', edits: [], statusChanges: [], comments: [] };

  function sendItem(kind, status, body) {
    const sendRequest = async () => classifyResponse({ status, body });
    const photoStorage = { hasPhoto: async () => true, getPhotoUri: () => 'file:///photo.jpg' };
    const transport = createOutboxTransport(
      { sendJson: sendRequest, uploadJpeg: sendRequest },
      photoStorage,
    );
    return transport.sendItem({
      report: unchangedReport,
      item: createItem(`${kind}-id`, { kind }),
    });
  }

  describe.each(['report', 'edit', 'delete', 'photo', 'comment', 'status'])(
    'of the %s item',
    (kind) => {
      it.each([
        [200, '<h1>Guest Wi-Fi</h1>'],
        [200, '{"id":"other-id"}'],
        [403, '<h1>Blocked by the proxy</h1>'],
        [408, ''],
        [410, '{"error":"Gone"}'],
      ])('treats %i with the body "%s" as a network error', async (status, body) => {
        expect(await sendItem(kind, status, body)).toEqual({ failureCode: 'network' });
      });
    },
  );

  it.each(['report', 'edit', 'photo', 'comment', 'status'])(
    'of the %s item is not 204',
    async (kind) => {
      expect(await sendItem(kind, 204, '')).toEqual({ failureCode: 'network' });
    },
  );

  it.each(['edit', 'status'])(
    'of the %s item is not a report that lacks the change',
    async (kind) => {
      const outcome = await sendItem(kind, 200, JSON.stringify(unchangedReport));

      expect(outcome).toEqual({ failureCode: 'network' });
    },
  );
});

describe('the upload timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function startUpload() {
    let transfer;
    function uploadFile(_fileUri, request) {
      transfer = request;
      return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
    }
    const client = new ApiClient('http://127.0.0.1', { uploadFile });
    const result = client.uploadJpeg('file:///photo.jpg', { url: '/', onProgress() {} }, 'token');
    return { transfer, result };
  }

  it('ends an upload after 15 s without progress', async () => {
    const { result } = startUpload();

    jest.advanceTimersByTime(15_000);

    expect((await result).error.code).toBe('network');
  });

  it('lets a slow upload continue while it makes progress', () => {
    const { transfer } = startUpload();

    jest.advanceTimersByTime(14_000);
    transfer.onProgress(1, 100);
    jest.advanceTimersByTime(14_000);

    expect(transfer.signal.aborted).toBe(false);
  });
});

describe('a queued photo whose file is missing', () => {
  async function sendReportWithMissingPhoto() {
    const phone = await startPhone({ isOffline: true });
    const report = await phone.saveReport({ photoCount: 2 });
    const [missingId, presentId] = listPhotoIds(report.values);
    const { photoStorage } = phone.adapters;
    photoStorage.filesByUri.delete(photoStorage.getPhotoUri(report.id, missingId));
    await phone.reconnect();
    return { phone, report, presentId };
  }

  it('blocks neither the report nor its other photo', async () => {
    const { phone, report, presentId } = await sendReportWithMissingPhoto();

    expect(getServerReport(phone.server, report.id).photos).toMatchObject([{ id: presentId }]);
  });

  it('fails at once, with its own reason', async () => {
    const { phone, report } = await sendReportWithMissingPhoto();

    expect(phone.getFailureCode(report.id)).toBe('photo_missing');
  });

  it('can be dismissed', async () => {
    const { phone, report } = await sendReportWithMissingPhoto();

    await phone.session.outbox.dismissRejectedChanges(report.id);

    expect(phone.listStorageKeys('outbox')).toEqual([]);
  });
});
