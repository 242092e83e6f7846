import { randomUUID } from 'node:crypto';
import { createSetPasswordUrl } from '../../src/auth/passwordLinks.js';
import { computeExpiry, DAY_MS } from '../../src/time.js';
import { createTestField, createTestModule, TEST_PASSWORD } from '../support/factories.js';
import {
  buildReportRequest,
  createModuleFixture,
  createTestJpeg,
  createTestReport,
  putPhoto,
} from '../support/reportFactories.js';
import { database, dependencies } from '../support/testServer.js';

const NEW_PASSWORD = 'another-long-password';
const timeZone = 'Europe/Paris';
export const jpeg = await createTestJpeg({ width: 80, height: 60 });

/** A company with one of each resource. Its report has one uploaded photo and one pending photo. */
export async function createRouteFixture() {
  const fixture = await createModuleFixture();
  const { company, operator, choiceField, textField, photosField } = fixture;
  const [photoId, pendingPhotoId] = [randomUUID(), randomUUID()];
  const report = await createTestReport(operator, fixture, {
    reference: 'PO-4471',
    labelValues: { '10': 'L2611A' },
    values: {
      [choiceField.id]: 'Torn',
      [textField.id]: 'Top layer',
      [photosField.id]: [photoId, pendingPhotoId],
    },
  });
  await putPhoto(operator, report, photoId, jpeg).expect(201);
  const unusedModule = await createTestModule(company, { name: 'Near miss' });
  const resetUrl = await createSetPasswordUrl(database, dependencies.config, operator.id, 'reset');
  const token = new URL(resetUrl).searchParams.get('token');
  return { ...fixture, report, photoId, pendingPhotoId, unusedModule, token };
}

function buildAccountRequests({ operator, site, module, token }) {
  return {
    logIn: { body: { email: operator.email, password: TEST_PASSWORD } },
    refreshSession: { body: { refreshToken: operator.refreshToken } },
    logOut: {},
    forgotPassword: { body: { email: operator.email } },
    setPassword: { body: { token, password: NEW_PASSWORD } },
    changePassword: { body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD } },
    getSetPasswordPage: { query: { token } },
    submitSetPasswordPage: {
      query: { token },
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: Buffer.from(`password=${NEW_PASSWORD}`),
    },
    getBootstrap: {},
    updateSubscriptions: { body: { siteId: site.id, moduleIds: [module.id], onNew: true } },
    updateStatusEmails: { body: { onStatus: false } },
  };
}

function buildReportRequests({ site, module, report, photoId, pendingPhotoId }) {
  const { id, reference, labelValues, values, revision: baseRevision } = report;
  const params = { id };
  const content = { reference, labelValues, values };
  const [from, to] = [-DAY_MS, DAY_MS].map((offsetMs) => computeExpiry(offsetMs).toISOString());
  const filters = { site: site.id, module: module.id, status: 'open', from, to, ref: reference };
  return {
    listReports: { query: filters },
    getReport: { params },
    createReport: {
      params: { id: randomUUID() },
      body: buildReportRequest({ module, site }, content),
    },
    editReport: { params, body: { ...content, editId: randomUUID(), baseRevision } },
    deleteReport: { params },
    addComment: { params, body: { commentId: randomUUID(), text: 'Carrier informed' } },
    changeStatus: { params, body: { statusChangeId: randomUUID(), baseRevision, to: 'resolved' } },
    uploadPhoto: {
      params: { id, photoId: pendingPhotoId },
      headers: { 'Content-Type': 'image/jpeg' },
      body: jpeg,
    },
    downloadPhoto: { params: { id, photoId }, query: { size: 'thumbnail' } },
    getOpenReportPage: { params },
    getOverview: { query: { site: site.id, from, to, timeZone } },
    getStatusCounts: { query: { site: site.id } },
    exportReports: { query: { ...filters, format: 'csv', timeZone } },
    downloadReportPdf: { params, query: { timeZone } },
  };
}

function buildAdminRequests({ operator, site, unusedModule }) {
  const fields = [
    createTestField({ label: 'Cause', kind: 'choice', options: ['Jam', 'Power'] }),
    createTestField({ label: 'Minutes', kind: 'number', min: 1, max: 60 }),
  ];
  const module = { name: 'Machine stop', icon: 'machine', active: true, fields };
  const profile = { displayName: 'Tom Berg', role: 'reviewer', siteIds: [site.id] };
  return {
    listModules: {},
    createModule: { body: module },
    updateModule: {
      params: { id: unusedModule.id },
      body: { ...module, baseVersion: 1, baseRevision: 1 },
    },
    setModuleActive: { params: { id: unusedModule.id }, body: { active: false } },
    deleteModule: { params: { id: unusedModule.id } },
    listSites: {},
    createSite: { body: { name: 'South plant', timeZone } },
    updateSite: { params: { id: site.id }, body: { name: 'North hub', timeZone } },
    deleteSite: { params: { id: site.id } },
    listTimeZones: {},
    inviteUser: { body: { ...profile, email: `${randomUUID()}@example.com` } },
    listUsers: {},
    updateUser: { params: { id: operator.id }, body: { ...profile, active: true } },
    createPasswordReset: { params: { id: operator.id } },
    revokeUserSessions: { params: { id: operator.id } },
  };
}

/** Returns a request for each operation id that succeeds when the right user sends it. */
export function buildValidRequests(fixture) {
  return {
    getHealth: {},
    ...buildAccountRequests(fixture),
    ...buildReportRequests(fixture),
    ...buildAdminRequests(fixture),
  };
}
