import Toast from 'react-native-toast-message';
import { createField, createServerReport, getServerReport } from '../../dev/testing/factories';
import { startPhone } from '../../dev/testing/HeadlessPhone';

const FIRST_BACKOFF_MS = 30_000;
const LONGEST_BACKOFF_MS = 30 * 60_000;
const CREATE_REQUEST = /^PUT \/reports\/[^/]+$/;

describe('the connection drops after the server has committed', () => {
  /** Runs `queueChange`, loses the response to the `match` request, and waits for its replay. */
  async function replayRequest(phone, match, queueChange) {
    phone.server.faults.addFault('lost_response', { match, count: 1 });
    await queueChange();
    await phone.waitForSync();
    await phone.advanceTime(FIRST_BACKOFF_MS);
    expect(phone.server.listRequests(match)).toHaveLength(2);
    expect(phone.listStorageKeys('outbox')).toEqual([]);
  }

  it('stores one report', async () => {
    const phone = await startPhone();

    await replayRequest(phone, CREATE_REQUEST, () => phone.saveReport());

    expect(phone.server.database.listReports()).toHaveLength(1);
  });

  it('stores one photo', async () => {
    const phone = await startPhone();

    await replayRequest(phone, /photos/, () => phone.saveReport({ photoCount: 1 }));

    expect(phone.server.database.photoFilesById.size).toBe(1);
  });

  it('stores one edit', async () => {
    const phone = await startPhone();
    const report = createServerReport(phone.server);

    await replayRequest(phone, /^PATCH/, () => phone.editReport(report, { reference: 'B' }));

    expect(getServerReport(phone.server, report.id).edits).toHaveLength(1);
  });

  it('stores one comment', async () => {
    const phone = await startPhone({ signedInAs: 'reviewer' });
    const report = createServerReport(phone.server);
    const { outbox } = phone.session;

    await replayRequest(phone, /comments/, () => outbox.enqueueComment(report, 'Checking'));

    expect(getServerReport(phone.server, report.id).comments).toHaveLength(1);
  });

  it('stores one status change, and shows no conflict', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    const phone = await startPhone({ signedInAs: 'reviewer' });
    const report = createServerReport(phone.server);
    const { outbox } = phone.session;

    await replayRequest(phone, /status/, () => outbox.enqueueStatusChange(report, 'resolved', ''));

    expect(getServerReport(phone.server, report.id).statusChanges).toHaveLength(1);
    expect(showToast).not.toHaveBeenCalled();
  });
});

describe.each([
  ['internal_error', 'internal_error'],
  ['validation_failed', 'validation_failed'],
  ['captive_portal', 'network'],
])('every send gets the fault %s, and the app restarts', (fault, expectedCode) => {
  async function saveFailedReport() {
    const phone = await startPhone();
    phone.server.faults.addFault(fault, { match: /reports/ });
    const report = await phone.saveReport({ values: { Damage: 'Torn' }, photoCount: 2 });
    await phone.waitForSync();
    for (let attemptCount = 1; attemptCount < 8; attemptCount += 1) {
      await phone.advanceTime(LONGEST_BACKOFF_MS);
    }
    await phone.restartApp();
    await phone.waitForSync();
    return { phone, report };
  }

  it('keeps the values and photos on the phone, marked as failed', async () => {
    const { phone, report } = await saveFailedReport();

    expect(phone.getFailureCode(report.id)).toBe(expectedCode);
    expect(phone.findReport(report.id).values).toEqual(report.values);
    expect(phone.adapters.photoStorage.filesByUri.size).toBe(2);
  });

  it('delivers everything on Retry once the server has recovered', async () => {
    const { phone, report } = await saveFailedReport();
    phone.server.faults.clearFaults();

    await phone.session.outbox.retryReport(report.id);
    await phone.waitForSync();

    const { values, photos } = getServerReport(phone.server, report.id);
    expect(values).toEqual(report.values);
    expect(photos).toHaveLength(2);
  });
});

it('uploads a queued photo from the document directory after a restart', async () => {
  const phone = await startPhone({ isOffline: true });
  await phone.saveReport({ photoCount: 1 });
  const [storedFile] = phone.adapters.photoStorage.filesByUri.values();

  await phone.restartApp();
  await phone.reconnect();

  const uploadedFiles = [...phone.server.database.photoFilesById.values()];
  expect(uploadedFiles.map(String)).toEqual([storedFile.content]);
});

describe('the first of 4 reports always fails, and the session token has expired', () => {
  async function syncFourReports() {
    const phone = await startPhone({ isOffline: true });
    const firstReport = await phone.saveReport({ reference: '1' });
    for (const reference of ['2', '3', '4']) {
      await phone.saveReport({ reference });
    }
    phone.server.faults.addFault('internal_error', { match: new RegExp(firstReport.id) });
    phone.server.sessions.expireSessionTokens();
    await phone.reconnect();
    return { phone, firstReport };
  }

  it('delivers the other 3 once each, after one token refresh', async () => {
    const { phone } = await syncFourReports();

    const references = phone.server.database.listReports().map(({ reference }) => reference);
    expect(references).toEqual(['2', '3', '4']);
    expect(phone.server.listRequests(/refresh/)).toHaveLength(1);
  });

  it('keeps the first one with its error', async () => {
    const { phone, firstReport } = await syncFourReports();

    expect(phone.getRecord(firstReport.id).items).toMatchObject([{ lastError: 'internal_error' }]);
  });
});

it('sends a report under the module version that the operator filled in', async () => {
  const phone = await startPhone({ isOffline: true });
  const report = await phone.saveReport({ values: { Damage: 'Torn' } });
  const module = phone.server.seed.modules.damagedPallet;
  const fields = [
    { ...module.fields[0], options: ['Crushed', 'Wet'] },
    createField('Carrier', 'text', { required: true }),
  ];
  phone.server.database.saveModule({ ...module, fields }, module.id);

  await phone.reconnect();

  expect(getServerReport(phone.server, report.id)).toMatchObject({
    moduleVersion: 1,
    firstChoice: 'Torn',
  });
});
