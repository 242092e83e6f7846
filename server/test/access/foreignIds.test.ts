import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestJpeg,
  createTestReport,
  patchReport,
  postComment,
  postStatus,
  putPhoto,
  putReport,
} from '../support/reportFactories.js';
import { CALLER_FACTORIES } from './callers.js';
import { hashTables } from './hashTables.js';
import { findOperation, sendRequest } from './operations.js';
import { buildValidRequests, createRouteFixture, jpeg } from './validRequests.js';

const NOT_FOUND_BODY = { code: 'not_found', message: expect.stringContaining('does not exist') };

let own;
let foreign;

beforeEach(async () => {
  own = await createRouteFixture();
  foreign = await createRouteFixture();
});

describe("another company's id in a body", () => {
  it.each([
    ['createReport', 'siteId', () => foreign.site.id],
    ['createReport', 'moduleId', () => foreign.module.id],
    ['updateSubscriptions', 'siteId', () => foreign.site.id],
    ['updateSubscriptions', 'moduleIds', () => [own.module.id, foreign.module.id]],
    ['inviteUser', 'siteIds', () => [own.site.id, foreign.site.id]],
    ['updateUser', 'siteIds', () => [own.site.id, foreign.site.id]],
  ])('%s returns 404 for %s and changes nothing', async (operationId, property, getValue) => {
    const request = buildValidRequests(own)[operationId];
    request.body[property] = getValue();
    const initialHashes = await hashTables();

    const response = await sendRequest(own.admin.client, findOperation(operationId), request);

    expect(response.body).toEqual(NOT_FOUND_BODY);
    expect(await hashTables()).toEqual(initialHashes);
  });

  it.each([
    ['editId', ({ operator, report }, body) => patchReport(operator, report, body)],
    ['commentId', ({ reviewer, report }, body) => postComment(reviewer, report, body)],
    ['statusChangeId', ({ reviewer, report }, body) => postStatus(reviewer, report, body)],
  ])("a reused %s applies to the caller's report only", async (property, sendChange) => {
    const id = randomUUID();
    const getReport = ({ admin, report }) => admin.client.get(`/reports/${report.id}`);
    await sendChange(foreign, { [property]: id });
    const { body: foreignReport } = await getReport(foreign);

    const response = await sendChange(own, { [property]: id });

    expect(response.text).not.toContain(foreign.report.id);
    expect((await getReport(own)).text).toContain(id);
    expect((await getReport(foreign)).body).toEqual(foreignReport);
  });
});

describe("a report that lists another company's photo id", () => {
  function createReportWithForeignPhotoId() {
    const values = { [own.photosField.id]: [foreign.photoId] };
    return createTestReport(own.operator, own, { values });
  }

  it('gives no access to that photo', async () => {
    const report = await createReportWithForeignPhotoId();

    const response = await own.operator.client.get(
      `/reports/${report.id}/photos/${foreign.photoId}`,
    );

    expect(report.photos).toEqual([]);
    expect(response.status).toBe(404);
  });

  it('cannot overwrite that photo', async () => {
    const report = await createReportWithForeignPhotoId();

    await putPhoto(own.operator, report, foreign.photoId, await createTestJpeg()).expect(201);

    const photoUrl = `/reports/${foreign.report.id}/photos/${foreign.photoId}`;
    expect((await foreign.operator.client.get(photoUrl)).body).toEqual(jpeg);
  });
});

describe.each([
  ['createReport', 'author', 'otherOperator'],
  ['editReport', 'author', 'otherOperator'],
  ['uploadPhoto', 'author', 'otherOperator'],
  ['addComment', 'reviewer', 'admin'],
  ['changeStatus', 'reviewer', 'admin'],
])('a replay of %s, first sent by the %s,', (operationId, senderName, colleagueName) => {
  it.each([colleagueName, 'otherSiteReviewer', 'otherCompanyAdmin'])(
    'returns 404 to %s and changes nothing',
    async (callerName) => {
      const operation = findOperation(operationId);
      const request = buildValidRequests(own)[operationId];
      const sender = await CALLER_FACTORIES[senderName](own);
      const caller = await CALLER_FACTORIES[callerName](own);
      expect((await sendRequest(sender.client, operation, request)).ok).toBe(true);
      const initialHashes = await hashTables();

      const response = await sendRequest(caller.client, operation, request);

      expect(response.body).toEqual(NOT_FOUND_BODY);
      expect(await hashTables()).toEqual(initialHashes);
    },
  );
});

describe("the id of another company's report", () => {
  it('returns 404 for an otherwise valid new report and changes nothing', async () => {
    const initialHashes = await hashTables();

    const response = await putReport(own.operator, own, { id: foreign.report.id });

    expect(response.body).toEqual(NOT_FOUND_BODY);
    expect(await hashTables()).toEqual(initialHashes);
  });

  it('cannot be blocked by a delete that arrives before the report', async () => {
    const id = randomUUID();
    await own.operator.client.delete(`/reports/${id}`).expect(204);

    const response = await putReport(foreign.operator, foreign, { id });

    expect(response.status).toBe(201);
  });
});
