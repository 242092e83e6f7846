import { randomUUID } from 'node:crypto';
import { getServerReport } from '../../dev/testing/factories';
import storedDraft from '../../dev/testing/fixtures/draft-v1.json';
import storedRecord from '../../dev/testing/fixtures/outbox-record-v1.json';
import { startPhone } from '../../dev/testing/HeadlessPhone';
import { expectConsoleMessage } from '../../dev/testing/testLifecycle';

describe('a save', () => {
  it('writes one storage value, whatever else is queued', async () => {
    const phone = await startPhone({ isOffline: true });
    await phone.saveReport();
    const setItem = jest.spyOn(phone.adapters.storage, 'setItem');

    const report = await phone.saveReport({ photoCount: 2 });
    await phone.waitForSync();

    const writtenKeys = setItem.mock.calls.map(([key]) => key);
    expect(writtenKeys).toEqual([phone.getStorageKey('outbox', report.id)]);
  });

  it('rejects and queues nothing when storage fails', async () => {
    const phone = await startPhone();
    phone.adapters.storage.failingWriteKeys = /outbox/;

    await expect(phone.saveReport()).rejects.toThrow('Injected write failure');

    expect(phone.state.outbox.recordsByReportId).toEqual({});
  });

  it('is not sent until its attempt can be stored', async () => {
    expectConsoleMessage(/Writing an outbox record failed/);
    const phone = await startPhone({ isOffline: true });
    await phone.saveReport();
    phone.adapters.storage.failingWriteKeys = /outbox/;

    await phone.reconnect();

    expect(phone.server.listRequests(/reports/)).toEqual([]);
  });
});

describe.each([
  ['truncated JSON', (storage, key) => storage.values.set(key, '{"schemaVersion":1,"rep')],
  ['a later schemaVersion', (storage, key) => storage.values.set(key, '{"schemaVersion":2}')],
  ['a read error', (storage, key) => (storage.failingReadKeys = new RegExp(key))],
])('a stored value with %s', (_name, damageValue) => {
  async function restartWithDamagedRecord() {
    const phone = await startPhone({ isOffline: true });
    const damagedReport = await phone.saveReport({ photoCount: 1 });
    const otherReport = await phone.saveReport();
    const key = phone.getStorageKey('outbox', damagedReport.id);
    damageValue(phone.adapters.storage, key);
    const damagedValue = phone.adapters.storage.values.get(key);
    await phone.restartApp();
    await phone.reconnect();
    return { phone, otherReport, key, damagedValue };
  }

  it('blocks no other report', async () => {
    const { phone, otherReport } = await restartWithDamagedRecord();

    expect(phone.server.database.listReports()).toMatchObject([{ id: otherReport.id }]);
  });

  it('is reported, and kept with its photo', async () => {
    const { phone, key, damagedValue } = await restartWithDamagedRecord();

    expect(phone.state.outbox.unreadableCount).toBe(1);
    expect(phone.adapters.storage.values.get(key)).toBe(damagedValue);
    expect(phone.adapters.photoStorage.filesByUri.size).toBe(1);
  });

  it('does not prevent the launch when it is a draft', async () => {
    const phone = await startPhone();
    const { reportId } = await phone.saveDraft();
    damageValue(phone.adapters.storage, phone.getStorageKey('draft', reportId));

    await phone.restartApp();

    expect(phone.state.session.status).toBe('signedIn');
  });
});

// Phones hold these values across updates. A new format needs a new fixture, and these stay as they are.
describe('schemaVersion 1', () => {
  async function restartWithValue(collection, reportId, value) {
    const phone = await startPhone({ signedInAs: 'admin', isOffline: true });
    const key = `floortag:user:${phone.session.userId}:${collection}:${reportId}`;
    await phone.adapters.storage.setItem(key, JSON.stringify(value));
    await phone.restartApp();
    return phone;
  }

  it('of an outbox record is opened and sent', async () => {
    const { id, moduleId, siteId } = storedRecord.report;
    const [photoId] = storedRecord.localPhotoIds;
    const phone = await restartWithValue('outbox', id, storedRecord);
    await phone.adapters.photoStorage.movePhoto('file:///cache/photo.jpg', id, photoId);
    phone.server.database.saveModule(storedDraft.module, moduleId);
    phone.server.database.sites.set(siteId, storedDraft.site);

    await phone.reconnect();

    expect(getServerReport(phone.server, id)).toMatchObject({
      reference: '340123450000000017',
      firstChoice: 'Wet',
      status: 'in_progress',
      comments: [{ text: 'Carrier informed' }],
      photos: [{ id: photoId }],
    });
  });

  it('of a draft is opened', async () => {
    const { reportId, module, site, formValues } = storedDraft;

    const phone = await restartWithValue('draft', reportId, storedDraft);

    expect(phone.state.drafts).toMatchObject([{ reportId, module, site, formValues }]);
  });
});

describe('a draft', () => {
  it('survives process death with its photo', async () => {
    const phone = await startPhone();
    const draft = await phone.saveDraft({ values: { Note: 'Dock 3' }, photoCount: 1 });

    await phone.restartApp();
    await phone.waitForSync();

    expect(phone.state.drafts).toMatchObject([{ formValues: draft.formValues }]);
    expect(phone.adapters.photoStorage.filesByUri.size).toBe(1);
  });

  it('keeps its photo while it exists only in memory', async () => {
    const phone = await startPhone();
    phone.adapters.storage.failingWriteKeys = /draft/;

    await expect(phone.saveDraft({ photoCount: 1 })).rejects.toThrow('Injected write failure');

    expect(phone.state.drafts).toHaveLength(1);
    expect(phone.adapters.photoStorage.filesByUri.size).toBe(1);
  });

  it.each([
    ['queued', true],
    ['sent', false],
  ])('is not offered again once its report is %s', async (_name, isOffline) => {
    const phone = await startPhone({ isOffline });
    const { reportId } = await phone.saveDraft();
    await phone.saveReport({ id: reportId });
    await phone.waitForSync();

    await phone.restartApp();

    expect(phone.state.drafts).toEqual([]);
  });
});

describe('a photo directory', () => {
  it('is deleted once its report is synced', async () => {
    const phone = await startPhone();

    await phone.saveReport({ photoCount: 2 });
    await phone.waitForSync();

    expect(await phone.adapters.photoStorage.listReportIds()).toEqual([]);
  });

  it('is deleted at launch when no draft or record has its id', async () => {
    const phone = await startPhone();
    await phone.importPhotos(randomUUID(), 1);

    await phone.restartApp();
    await phone.waitForSync();

    expect(await phone.adapters.photoStorage.listReportIds()).toEqual([]);
  });

  it('is kept when its report syncs while the edit form is open', async () => {
    const phone = await startPhone({ isOffline: true });
    const report = await phone.saveReport({ photoCount: 1 });
    phone.runtime.photoFiles.retainDirectory(phone.session.userId, report.id);

    await phone.reconnect();

    expect(await phone.adapters.photoStorage.listReportIds()).toEqual([report.id]);
  });
});
