import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createCompanyFixture, createTestField, createTestModule } from './factories.js';
import { database } from './testServer.js';

export function createTestJpeg({ width = 800, height = 600, background = '#b45309' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function buildReportRequest({ module, site }, overrides = {}) {
  const now = new Date().toISOString();
  return {
    moduleId: module.id,
    moduleVersion: module.version,
    siteId: site.id,
    reference: null,
    values: {},
    createdAt: now,
    sentAt: now,
    ...overrides,
  };
}

export function putReport(author, { module, site }, { id = randomUUID(), ...overrides } = {}) {
  return author.client.put(`/reports/${id}`).send(buildReportRequest({ module, site }, overrides));
}

export function patchReport(user, report, overrides = {}) {
  const { id, revision, reference, values } = report;
  return user.client
    .patch(`/reports/${id}`)
    .send({ editId: randomUUID(), baseRevision: revision, reference, values, ...overrides });
}

export function putPhoto(user, report, photoId, jpeg) {
  return user.client.put(`/reports/${report.id}/photos/${photoId}`).type('image/jpeg').send(jpeg);
}

export function postComment(user, report, overrides = {}) {
  return user.client
    .post(`/reports/${report.id}/comments`)
    .send({ commentId: randomUUID(), text: 'Carrier informed', ...overrides });
}

export function postStatus(user, report, overrides = {}) {
  return user.client.post(`/reports/${report.id}/status`).send({
    statusChangeId: randomUUID(),
    baseRevision: report.revision,
    to: 'resolved',
    ...overrides,
  });
}

/** Creates a report through the API and returns the response body. */
export async function createTestReport(author, { module, site }, overrides = {}) {
  const response = await putReport(author, { module, site }, overrides).expect(201);
  return response.body;
}

/** Sets columns that no request controls directly, such as `reportedAt`, `status` or `resolvedAt`. */
export async function updateTestReport(report, columns) {
  await database.updateTable('reports').set(columns).where('id', '=', report.id).execute();
}

/** Extends the company fixture with a module whose choice, text and photos fields are optional. */
export async function createModuleFixture() {
  const fixture = await createCompanyFixture();
  const options = ['Crushed', 'Torn', 'Wet'];
  const choiceField = createTestField({ label: 'Damage', kind: 'choice', options });
  const textField = createTestField();
  const photosField = createTestField({ label: 'Photos', kind: 'photos' });
  const module = await createTestModule(fixture.company, {
    fields: [choiceField, textField, photosField],
    // A report that predates its module version has a clock mismatch.
    createdAt: new Date('2020-01-01T00:00:00Z'),
  });
  return { ...fixture, module, choiceField, textField, photosField };
}

/** Adds an open report by the operator. It lists `photoId`, which has not been uploaded. */
export async function createReportFixture() {
  const fixture = await createModuleFixture();
  const photoId = randomUUID();
  const report = await createTestReport(fixture.operator, fixture, {
    reference: 'PO-4471',
    values: { [fixture.choiceField.id]: 'Torn', [fixture.photosField.id]: [photoId] },
  });
  return { ...fixture, report, photoId };
}

/** Extends the report fixture by uploading its photo. */
export async function createPhotoFixture() {
  const fixture = await createReportFixture();
  const { operator, report, photoId } = fixture;
  const jpeg = await createTestJpeg();
  const response = await putPhoto(operator, report, photoId, jpeg).expect(201);
  return { ...fixture, jpeg, photo: response.body };
}

/** Returns the ids on the first page of the list that `user` gets for `query`. */
export async function listReportIds(user, query = {}) {
  const response = await user.client.get('/reports').query(query).expect(200);
  return response.body.items.map((item) => item.id);
}

export async function fetchReport(user, report) {
  const response = await user.client.get(`/reports/${report.id}`).expect(200);
  return response.body;
}

/** Starts `count` requests at once and returns their responses. */
export function sendConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

export function listSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}
