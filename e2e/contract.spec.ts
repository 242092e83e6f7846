import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test as baseTest, expect } from '@playwright/test';
import axios, { create as createAxios } from 'axios';
import { FakeServer } from '../dev/fake-server/FakeServer';
import { password } from '../dev/test-accounts.json';
import { apiUrl } from './support/addresses';
import { createCompany } from './support/server';

// The outbox is tested against the fake server, so both servers must follow these rules.

const JPEG_FILE = readFileSync('dev/sample-photos/pallet.jpg');
const JPEG_OPTIONS = { headers: { 'Content-Type': 'image/jpeg' } };

async function createClient(baseURL, user) {
  const { data } = await axios.post(`${baseURL}/auth/login`, { email: user.email, password });
  const headers = { Authorization: `Bearer ${data.sessionToken}` };
  return createAxios({ baseURL, headers, validateStatus: null });
}

/** Returns the requests for one new report. A second call of a function replays its request. */
async function createReportApi(baseUrl, users) {
  const operator = await createClient(baseUrl, users.operator);
  const admin = await createClient(baseUrl, users.admin);
  const field = { id: randomUUID(), label: 'Photos', kind: 'photos', required: false };
  const moduleInput = { name: 'Contract', icon: 'delay', active: true, fields: [field] };
  const { data: module } = await admin.post('/admin/modules', moduleInput);
  const { data: bootstrap } = await operator.get('/bootstrap');

  const [id, photoId, editId, commentId, statusChangeId] = Array.from({ length: 5 }, () =>
    randomUUID(),
  );
  const url = `/reports/${id}`;
  const now = new Date().toISOString();
  const values = { [field.id]: [photoId] };
  const keys = { moduleId: module.id, moduleVersion: 1, siteId: bootstrap.sites[0].id };
  const report = { ...keys, reference: 'Original', values, createdAt: now, sentAt: now };
  const edit = { editId, baseRevision: 1, reference: 'Edited', values };
  const statusChange = { statusChangeId, baseRevision: 1, to: 'resolved' };
  return {
    ids: { reportId: id, photoId, editId, commentId, statusChangeId },
    createReport: (overrides = {}) => operator.put(url, { ...report, ...overrides }),
    editReport: (overrides = {}) => operator.patch(url, { ...edit, ...overrides }),
    deleteReport: () => operator.delete(url),
    uploadPhoto: () => operator.put(`${url}/photos/${photoId}`, JPEG_FILE, JPEG_OPTIONS),
    addComment: () => admin.post(`${url}/comments`, { commentId, text: 'Checking' }),
    changeStatus: (overrides = {}) =>
      admin.post(`${url}/status`, { ...statusChange, ...overrides }),
    getReport: async () => (await admin.get(url)).data,
  };
}

function expectResponse({ status, data }, expectedStatus, expectedData) {
  expect({ status, data }).toMatchObject({ status: expectedStatus, data: expectedData });
}

const test = baseTest.extend({
  serverKind: ['real', { option: true }],
  async api({ serverKind }, provide) {
    if (serverKind === 'real') {
      await provide(await createReportApi(apiUrl, await createCompany('modules')));
      return;
    }
    const server = new FakeServer();
    await server.start();
    await provide(await createReportApi(server.url, server.seed.users));
    await server.stop();
  },
});

for (const serverKind of ['fake', 'real']) {
  test.describe(`the ${serverKind} server`, () => {
    test.use({ serverKind });

    test('returns the stored report for a replayed create', async ({ api }) => {
      const firstResponse = await api.createReport();

      const replayResponse = await api.createReport({ reference: 'Changed' });

      expectResponse(firstResponse, 201, { id: api.ids.reportId, revision: 1 });
      expectResponse(replayResponse, 200, firstResponse.data);
    });

    test('stores a replayed photo once', async ({ api }) => {
      await api.createReport();

      expectResponse(await api.uploadPhoto(), 201, { id: api.ids.photoId });
      expectResponse(await api.uploadPhoto(), 200, { id: api.ids.photoId });

      expect((await api.getReport()).photos).toHaveLength(1);
    });

    test('stores a replayed comment once, without a new revision', async ({ api }) => {
      const comment = { id: api.ids.commentId };
      await api.createReport();

      expectResponse(await api.addComment(), 201, comment);
      expectResponse(await api.addComment(), 200, comment);

      expect(await api.getReport()).toMatchObject({ revision: 1, comments: [comment] });
    });

    test('stores a replayed status change once', async ({ api }) => {
      await api.createReport();
      await api.changeStatus();

      const statusChanges = [{ id: api.ids.statusChangeId }];
      expectResponse(await api.changeStatus(), 200, { revision: 2, statusChanges });
    });

    test('acknowledges a replayed edit after the report was locked', async ({ api }) => {
      await api.createReport();
      await api.editReport();
      await api.changeStatus({ baseRevision: 2 });

      expectResponse(await api.editReport(), 200, { revision: 3, edits: [{ id: api.ids.editId }] });
    });

    test('refuses an edit whose baseRevision is stale', async ({ api }) => {
      await api.createReport();
      await api.editReport({ editId: randomUUID() });

      expectResponse(await api.editReport(), 409, { code: 'report_changed' });
    });

    test('refuses a status change whose baseRevision is stale', async ({ api }) => {
      await api.createReport();
      await api.editReport();

      expectResponse(await api.changeStatus(), 409, { code: 'report_changed' });
    });

    for (const requestName of ['editReport', 'deleteReport']) {
      test(`refuses ${requestName} once the report is no longer open`, async ({ api }) => {
        await api.createReport();
        await api.changeStatus();

        expectResponse(await api[requestName](), 409, { code: 'report_locked' });
      });
    }

    test('accepts a listed photo once the report is no longer open', async ({ api }) => {
      await api.createReport();
      await api.changeStatus();

      expectResponse(await api.uploadPhoto(), 201, { id: api.ids.photoId });
    });

    test('returns 410 for a photo that the report no longer lists', async ({ api }) => {
      await api.createReport();
      await api.editReport({ values: {} });

      expectResponse(await api.uploadPhoto(), 410, { code: 'gone' });
    });

    test('returns 204 for a replayed delete', async ({ api }) => {
      await api.createReport();

      expectResponse(await api.deleteReport(), 204, '');
      expectResponse(await api.deleteReport(), 204, '');
    });

    for (const name of [
      'createReport',
      'editReport',
      'uploadPhoto',
      'addComment',
      'changeStatus',
    ]) {
      test(`returns 410 for ${name} after a delete`, async ({ api }) => {
        await api.createReport();
        await api.deleteReport();

        expectResponse(await api[name](), 410, { code: 'gone' });
      });
    }

    test('keeps a tombstone when the delete arrives before the create', async ({ api }) => {
      expectResponse(await api.deleteReport(), 204, '');

      expectResponse(await api.createReport(), 410, { code: 'gone' });
    });
  });
}
