import * as fc from 'fast-check';
import { startTestServer } from '../../dev/testing/factories';
import { FaultyPhone, NO_FAULTS } from '../../dev/testing/simulation/FaultyPhone';
import { SimulatedUser } from '../../dev/testing/simulation/SimulatedUser';
import { stepSequence } from '../../dev/testing/simulation/steps';
import { allowConsoleMessage, runCleanups } from '../../dev/testing/testLifecycle';
import { listPhotoIds } from '../domain/report';
import { findRejectedEditContent } from './recordState';

// For the long run: OUTBOX_SEQUENCES=10000 npx jest exactlyOnce
const SEQUENCE_COUNT = Number(process.env.OUTBOX_SEQUENCES ?? 150);
const SEED = Number(process.env.OUTBOX_SEED ?? 1);
const SEQUENCE_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 24 * 60 * 60_000;

const CORRECTION = { kind: 'edit', addedPhotoCount: 0, removedPhotoCount: 0, pressesSave: true };

async function correctInvalidReports(phone, user) {
  for (const [reportIndex, { id, wasSavedInvalid }] of user.expectedReports.entries()) {
    if (wasSavedInvalid && phone.getFailureCode(id) === 'validation_failed') {
      await phone.runWithFaults(NO_FAULTS, () =>
        user.performAction({ ...CORRECTION, reportIndex }),
      );
    }
  }
}

async function dismissRefusedChanges(phone, user) {
  for (const { id } of user.expectedReports.filter((report) => report.mayConflict)) {
    await phone.runWithFaults(NO_FAULTS, () => phone.session.outbox.dismissRejectedChanges(id));
  }
}

function expectNoDraftOfSavedReport(phone, user) {
  const savedIds = user.expectedReports.map(({ id }) => id);
  expect(phone.state.drafts.filter(({ reportId }) => savedIds.includes(reportId))).toEqual([]);
}

function expectAllPhotos(report) {
  expect(report.photos.map(({ id }) => id)).toEqual(listPhotoIds(report.values));
}

function isSubsequence(values, allValues) {
  let matchCount = 0;
  for (const value of allValues) {
    matchCount += value === values[matchCount] ? 1 : 0;
  }
  return matchCount === values.length;
}

/** The server refuses a delete only in a conflict, and the phone then says so. */
function expectDeleted(phone, { id, mayConflict }) {
  const report = phone.server.database.reports.get(id);
  if (report && mayConflict) {
    expect(phone.getFailureCode(id)).toBe('report_locked');
    expectAllPhotos(report);
  } else {
    expect(report).toBeUndefined();
  }
}

/** In a conflict, a refused edit stays on the phone and a refused status change is dropped. */
function expectDelivered(phone, expected) {
  const report = phone.server.database.getReport(expected.id);
  const { reference, labelValues, values } = report;
  const content = { reference, labelValues, values };
  const statuses = report.statusChanges
    .filter(({ byId }) => byId === phone.session.userId)
    .map(({ to }) => to);

  expectAllPhotos(report);
  expect(report.comments.map(({ text }) => text)).toEqual(expected.commentTexts);
  expect(report.edits.length).toBeLessThanOrEqual(expected.editCount);
  if (expected.mayConflict) {
    expect(findRejectedEditContent(phone.getRecord(report.id)) ?? content).toEqual(
      expected.content,
    );
    expect(isSubsequence(statuses, expected.statuses)).toBe(true);
  } else {
    expect(content).toEqual(expected.content);
    expect(statuses).toEqual(expected.statuses);
  }
}

function expectServerToMatch(phone, { expectedReports }) {
  const savedIds = expectedReports.map(({ id }) => id);
  expect(savedIds).toEqual(expect.arrayContaining([...phone.server.database.reports.keys()]));
  for (const expected of expectedReports) {
    if (expected.isDeleted) {
      expectDeleted(phone, expected);
    } else {
      expectDelivered(phone, expected);
    }
  }
}

async function expectOnlyDraftsOnPhone(phone) {
  const draftIds = phone.state.drafts.map(({ reportId }) => reportId);
  const directoryIds = await phone.adapters.photoStorage.listReportIds();
  expect(phone.listStorageKeys('outbox')).toEqual([]);
  expect(directoryIds.filter((id) => !draftIds.includes(id))).toEqual([]);
}

async function checkSequence(steps) {
  const phone = new FaultyPhone(await startTestServer());
  const user = new SimulatedUser(phone);
  await phone.runWithFaults(NO_FAULTS, () => phone.start());

  for (const step of steps) {
    await phone.runWithFaults(step, () =>
      step.action ? user.performAction(step.action) : phone.applyEvent(step.event),
    );
    expectNoDraftOfSavedReport(phone, user);
  }
  await phone.runWithFaults(NO_FAULTS, () => user.saveOpenEditForm());
  await phone.recoverFromFaults();
  await correctInvalidReports(phone, user);

  expectServerToMatch(phone, user);
  await dismissRefusedChanges(phone, user);
  await expectOnlyDraftsOnPhone(phone);
}

it(
  'delivers every confirmed change exactly once, whatever fails in between',
  async () => {
    allowConsoleMessage(/Injected write failure/);

    await fc.assert(fc.asyncProperty(stepSequence, checkSequence).afterEach(runCleanups), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
      timeout: SEQUENCE_TIMEOUT_MS,
      includeErrorInReport: true,
    });
  },
  TEST_TIMEOUT_MS,
);
