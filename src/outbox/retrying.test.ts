import { FakeClock } from '../../dev/testing/FakeClock';
import { startPhone } from '../../dev/testing/HeadlessPhone';
import { syncInBackground } from '../services/runtime';
import { computeRetryDelayMs } from './retryPolicy';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const CREATE_REQUEST = /^PUT \/reports\/[^/]+$/;

const TRIGGERS = {
  launch: (phone) => phone.restartApp(),
  foreground: (phone) => phone.returnToForeground(),
  reconnect(phone) {
    phone.goOffline();
    phone.goOnline();
  },
  'Sync now': (phone) => phone.session.processor.processOutbox('manual'),
  'the 5-minute timer': (phone) => phone.clock.advanceTime(5 * MINUTE_MS),
  'the background task': (phone) => syncInBackground(phone.runtime),
};

/** Saves a report whose first `failureCount` attempts get a 500. The clock stands still. */
async function saveFailingReport(failureCount) {
  const startTimeMs = Date.now();
  const phone = await startPhone({ clock: new FakeClock(() => startTimeMs) });
  phone.server.faults.addFault('internal_error', { match: CREATE_REQUEST, count: failureCount });
  const report = await phone.saveReport();
  await phone.waitForSync();
  for (let attemptCount = 1; attemptCount < failureCount; attemptCount += 1) {
    await phone.session.processor.processOutbox('manual');
  }
  return { phone, report, server: phone.server };
}

describe('backoff', () => {
  it.each([
    [0, 30 * SECOND_MS],
    [1, MINUTE_MS],
    [5, 16 * MINUTE_MS],
    [6, 30 * MINUTE_MS],
    [2000, 30 * MINUTE_MS],
  ])('lasts, after %i earlier failures, %i ms', (attemptCount, expectedDelayMs) => {
    expect(computeRetryDelayMs(attemptCount)).toBe(expectedDelayMs);
  });

  it('sends the item when it expires', async () => {
    const { phone, server, report } = await saveFailingReport(2);

    await phone.advanceTime(MINUTE_MS);

    expect(server.database.reports.has(report.id)).toBe(true);
  });

  it('is not skipped by the save of another report', async () => {
    const { phone, server, report } = await saveFailingReport(2);
    await phone.advanceTime(MINUTE_MS - 1);

    await phone.saveReport();
    await phone.waitForSync();

    expect(server.database.reports.has(report.id)).toBe(false);
  });

  it.each(['launch', 'foreground', 'reconnect', 'Sync now'])('is skipped on %s', async (name) => {
    const { phone, server, report } = await saveFailingReport(1);

    await TRIGGERS[name](phone);
    await phone.waitForSync();

    expect(server.database.reports.has(report.id)).toBe(true);
  });

  it('ends on time when the clock has moved back by a day', async () => {
    const { phone, server, report } = await saveFailingReport(1);
    phone.clock.shiftTime(-24 * 60 * MINUTE_MS);

    await phone.advanceTime(30 * SECOND_MS);

    expect(server.database.reports.has(report.id)).toBe(true);
  });
});

describe('repeated failures', () => {
  it.each([
    [7, undefined],
    [8, 'internal_error'],
  ])('show, after %i attempts, the failure %s', async (failureCount, expectedCode) => {
    const { phone, report } = await saveFailingReport(failureCount);

    expect(phone.getFailureCode(report.id)).toBe(expectedCode);
  });

  it.each(['launch', 'reconnect', 'Sync now', 'the 5-minute timer', 'the background task'])(
    'are still retried on %s',
    async (name) => {
      const { phone, server, report } = await saveFailingReport(8);

      await TRIGGERS[name](phone);
      await phone.waitForSync();

      expect(server.database.reports.has(report.id)).toBe(true);
    },
  );

  it('end when Retry succeeds', async () => {
    const { phone, server, report } = await saveFailingReport(8);

    await phone.session.outbox.retryReport(report.id);
    await phone.waitForSync();

    expect(server.database.reports.has(report.id)).toBe(true);
    expect(phone.getRecord(report.id)).toBeUndefined();
  });
});

describe('an error response', () => {
  it.each(['validation_failed', 'forbidden', 'not_found', 'payload_too_large'])(
    '%s fails the item at once, with no automatic retry',
    async (code) => {
      const phone = await startPhone();
      phone.server.faults.addFault(code, { match: CREATE_REQUEST, count: 1 });
      const report = await phone.saveReport();
      await phone.waitForSync();

      await phone.restartApp();
      await phone.advanceTime(30 * MINUTE_MS);

      expect(phone.getFailureCode(report.id)).toBe(code);
      expect(phone.server.listRequests(CREATE_REQUEST)).toHaveLength(1);
    },
  );

  it.each(['rate_limited', 'unavailable'])('%s is retried', async (code) => {
    const phone = await startPhone();
    phone.server.faults.addFault(code, { match: CREATE_REQUEST, count: 1 });
    const report = await phone.saveReport();
    await phone.waitForSync();

    await phone.advanceTime(30 * SECOND_MS);

    expect(phone.server.database.reports.has(report.id)).toBe(true);
  });
});

describe('without a connection', () => {
  it.each([
    ['launch', 0],
    ['foreground', 0],
    ['the 5-minute timer', 0],
    ['the background task', 0],
    ['Sync now', 1],
  ])('%s makes %i attempts', async (name, expectedCount) => {
    const phone = await startPhone({ isOffline: true });
    await phone.saveReport();

    await TRIGGERS[name](phone);
    await phone.waitForSync();

    expect(phone.server.listRequests(CREATE_REQUEST)).toHaveLength(expectedCount);
  });

  it('a running sync attempts no further report', async () => {
    const phone = await startPhone({ isOffline: true });
    await phone.saveReport();
    await phone.saveReport();
    phone.server.events.on('request', () => phone.goOffline());

    await phone.reconnect();

    expect(phone.server.listRequests(CREATE_REQUEST)).toHaveLength(1);
  });

  it('the 5-minute timer finds a connection that the system did not announce', async () => {
    const phone = await startPhone({ isOffline: true });
    const report = await phone.saveReport();
    await phone.waitForSync();
    phone.server.faults.isOffline = false;
    phone.adapters.network.isConnected = true;

    await phone.advanceTime(5 * MINUTE_MS);

    expect(phone.server.database.reports.has(report.id)).toBe(true);
  });
});
