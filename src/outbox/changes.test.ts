import Toast from 'react-native-toast-message';
import {
  changeServerStatus,
  createServerReport,
  getServerReport,
} from '../../dev/testing/factories';
import { startPhone } from '../../dev/testing/HeadlessPhone';
import { findRejectedEditContent } from './recordState';

const CREATE_REQUEST = /^PUT \/reports\/[^/]+$/;

describe('an edit', () => {
  it('replaces the content of a report that was never attempted', async () => {
    const phone = await startPhone({ isOffline: true });
    const report = await phone.saveReport({ reference: 'A' });

    await phone.editReport(report, { reference: 'B' });
    await phone.reconnect();

    expect(getServerReport(phone.server, report.id)).toMatchObject({ reference: 'B', revision: 1 });
  });

  it('replaces the content of a report that was rejected with 400', async () => {
    const phone = await startPhone();
    const report = await phone.saveReport({ values: { 'Cartons affected': 1000 } });
    await phone.waitForSync();

    await phone.editReport(report, { reference: 'B' });
    await phone.waitForSync();

    expect(getServerReport(phone.server, report.id)).toMatchObject({ reference: 'B', revision: 1 });
  });

  it('follows a report whose response was lost', async () => {
    const phone = await startPhone();
    phone.server.faults.addFault('lost_response', { match: CREATE_REQUEST, count: 1 });
    const report = await phone.saveReport({ reference: 'A' });
    await phone.waitForSync();

    await phone.editReport(report, { reference: 'B' });
    await phone.session.processor.processOutbox('manual');

    expect(getServerReport(phone.server, report.id)).toMatchObject({ reference: 'B', revision: 2 });
  });

  it('starts from the acknowledged revision, also after a restart', async () => {
    const phone = await startPhone();
    const report = createServerReport(phone.server);
    await phone.editReport(report, { reference: 'B' });
    await phone.waitForSync();

    await phone.restartApp();

    expect(phone.findReport(report.id)).toMatchObject({ reference: 'B', revision: 2 });
  });

  it('keeps a comment that is queued behind an unsent report', async () => {
    const phone = await startPhone({ signedInAs: 'reviewer', isOffline: true });
    const report = await phone.saveReport();
    await phone.session.outbox.enqueueComment(report, 'Checking');

    await phone.editReport(report, { reference: 'B' });
    await phone.reconnect();

    expect(getServerReport(phone.server, report.id).comments).toMatchObject([{ text: 'Checking' }]);
  });

  it('is completed by 410 when the report was deleted on another phone', async () => {
    const phone = await startPhone({ isOffline: true });
    const report = createServerReport(phone.server);
    await phone.editReport(report, { photoCount: 1 });
    phone.server.database.deletedReportIds.add(report.id);

    await phone.reconnect();

    expect(phone.listStorageKeys('outbox')).toEqual([]);
  });
});

describe('an edit of a report that a reviewer has taken', () => {
  async function queueRefusedEdit(signedInAs = 'operator') {
    const phone = await startPhone({ signedInAs, isOffline: true });
    const author = phone.server.seed.users[signedInAs];
    const report = createServerReport(phone.server, { author });
    await phone.editReport(report, { reference: 'B', photoCount: 1 });
    changeServerStatus(phone.server, report.id, 'in_progress');
    return { phone, report };
  }

  it('stays on the phone with its reason, also after a restart', async () => {
    const { phone, report } = await queueRefusedEdit();

    await phone.reconnect();
    await phone.restartApp();

    expect(phone.getFailureCode(report.id)).toBe('report_locked');
    expect(findRejectedEditContent(phone.getRecord(report.id)).reference).toBe('B');
  });

  it('leaves no record and no photo file once it is dismissed', async () => {
    const { phone, report } = await queueRefusedEdit();
    await phone.reconnect();

    await phone.session.outbox.dismissRejectedChanges(report.id);
    await phone.waitForSync();

    expect(phone.listStorageKeys('outbox')).toEqual([]);
    expect(phone.adapters.photoStorage.filesByUri.size).toBe(0);
  });

  it('stops a status change whose baseRevision counted the edit', async () => {
    const { phone, report } = await queueRefusedEdit('reviewer');
    await phone.session.outbox.enqueueStatusChange(phone.findReport(report.id), 'resolved', '');

    await phone.reconnect();

    expect(getServerReport(phone.server, report.id).status).toBe('in_progress');
  });
});

describe('a delete', () => {
  it('removes a report that was never attempted without a request', async () => {
    const phone = await startPhone({ isOffline: true });
    const report = await phone.saveReport({ photoCount: 1 });

    await phone.session.outbox.enqueueDelete(report);
    await phone.reconnect();

    expect(phone.server.listRequests(/reports/)).toEqual([]);
    expect(phone.adapters.photoStorage.filesByUri.size).toBe(0);
  });

  it('wins over a create request that reaches the server after it', async () => {
    const phone = await startPhone();
    const commitCreate = phone.server.faults.deferRequests({ match: CREATE_REQUEST });
    const report = await phone.saveReport();
    await phone.waitForSync();

    await phone.session.outbox.enqueueDelete(report);
    await phone.waitForSync();
    commitCreate();

    expect(phone.server.database.listReports()).toEqual([]);
  });

  it('that the server refuses still delivers the photos', async () => {
    const phone = await startPhone();
    phone.server.faults.addFault('internal_error', { match: /photos/, count: 1 });
    const report = await phone.saveReport({ photoCount: 1 });
    await phone.waitForSync();
    changeServerStatus(phone.server, report.id, 'in_progress');

    await phone.session.outbox.enqueueDelete(report);
    await phone.waitForSync();

    expect(phone.getFailureCode(report.id)).toBe('report_locked');
    expect(getServerReport(phone.server, report.id).photos).toHaveLength(1);
  });
});

describe('two queued status changes with a comment', () => {
  async function queueStatusChanges() {
    const phone = await startPhone({ signedInAs: 'reviewer', isOffline: true });
    const report = createServerReport(phone.server);
    await phone.session.outbox.enqueueStatusChange(report, 'in_progress', '');
    await phone.session.outbox.enqueueStatusChange(phone.findReport(report.id), 'resolved', 'Done');
    return { phone, report };
  }

  it('arrive in order', async () => {
    const { phone, report } = await queueStatusChanges();

    await phone.reconnect();

    const { statusChanges } = getServerReport(phone.server, report.id);
    expect(statusChanges).toMatchObject([{ to: 'in_progress' }, { to: 'resolved' }]);
  });

  it('leave only the comment after a conflict', async () => {
    const { phone, report } = await queueStatusChanges();
    changeServerStatus(phone.server, report.id, 'in_progress');

    await phone.reconnect();

    expect(getServerReport(phone.server, report.id)).toMatchObject({
      status: 'in_progress',
      comments: [{ text: 'Done' }],
    });
  });

  it('show "Report changed, reloaded" once after a conflict', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    const { phone, report } = await queueStatusChanges();
    changeServerStatus(phone.server, report.id, 'in_progress');

    await phone.reconnect();

    expect(showToast.mock.calls).toMatchObject([
      [{ props: { title: 'Report changed, reloaded' } }],
    ]);
  });
});
