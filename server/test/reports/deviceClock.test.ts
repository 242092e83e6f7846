import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { createModuleFixture, createTestReport } from '../support/reportFactories.js';

const fixture = await createModuleFixture();

function offsetNow(hours) {
  return new Date(Date.now() + hours * HOUR_MS).toISOString();
}

describe('the device clock', () => {
  it('sorts a report that waited offline over a weekend by createdAt, without a flag', async () => {
    const createdAt = offsetNow(-72);

    const report = await createTestReport(fixture.operator, fixture, { createdAt });

    expect(report).toMatchObject({ clockMismatch: false, reportedAt: createdAt });
  });

  it('sorts a report from a clock 23 hours ahead by receivedAt, without a flag', async () => {
    const times = { createdAt: offsetNow(23), sentAt: offsetNow(23) };

    const report = await createTestReport(fixture.operator, fixture, times);

    expect(report).toMatchObject({ clockMismatch: false, reportedAt: report.receivedAt });
  });

  it.each([
    ['25 hours behind', offsetNow(-25), offsetNow(-25)],
    ['25 hours ahead', offsetNow(25), offsetNow(25)],
    ['set to 1970', '1970-01-01T00:00:00.000Z', '1970-01-01T00:05:00.000Z'],
    ['set to 2099', '2099-01-01T00:00:00.000Z', '2099-01-01T00:05:00.000Z'],
    ['corrected between saving and sending', '1970-01-01T00:00:00.000Z', offsetNow(0)],
  ])('flags a clock %s and sorts by receivedAt', async (_description, createdAt, sentAt) => {
    const report = await createTestReport(fixture.operator, fixture, { createdAt, sentAt });

    expect(report).toMatchObject({ clockMismatch: true, createdAt, reportedAt: report.receivedAt });
  });
});
