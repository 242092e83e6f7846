import { getServerReport } from '../../dev/testing/factories';
import { startPhone } from '../../dev/testing/HeadlessPhone';

const CREATE_REQUEST = /^PUT \/reports\/[^/]+$/;
const REFRESH_REQUEST = /\/auth\/refresh/;

/** The operator is offline, with one unsent report that has a photo. */
async function startWithUnsentReport() {
  const phone = await startPhone({ isOffline: true });
  const report = await phone.saveReport({ photoCount: 1 });
  return { phone, report, server: phone.server };
}

function signOut(phone) {
  return phone.runtime.sessionManager.signOut(phone.session);
}

describe('an expired session token', () => {
  it('is refreshed once for concurrent requests', async () => {
    const { server, session } = await startPhone();
    server.sessions.expireSessionTokens();

    const results = await Promise.all([
      session.client.sendJson({ url: '/bootstrap' }),
      session.client.sendJson({ url: '/reports' }),
    ]);

    expect(results.map(({ error }) => error)).toEqual([undefined, undefined]);
    expect(server.listRequests(REFRESH_REQUEST)).toHaveLength(1);
  });

  it('is replaced in storage by the refreshed one', async () => {
    const { phone, server } = await startWithUnsentReport();
    const expiredToken = phone.session.client.tokens.sessionToken;
    server.sessions.expireSessionTokens();
    await phone.reconnect();

    await phone.restartApp();

    expect(phone.session.client.tokens.sessionToken).not.toBe(expiredToken);
  });

  it.each(['lost_response', 'internal_error', 'captive_portal', 'foreign_json'])(
    'signs nobody out when the refresh gets the fault %s',
    async (fault) => {
      const { phone, server } = await startWithUnsentReport();
      server.sessions.expireSessionTokens();
      server.faults.addFault(fault, { match: REFRESH_REQUEST });

      await phone.reconnect();

      expect(phone.state.session.status).toBe('signedIn');
      expect(phone.listStorageKeys('outbox')).toHaveLength(1);
    },
  );
});

describe('a rejected refresh', () => {
  async function startWithEndedSession() {
    const { phone, report, server } = await startWithUnsentReport();
    await phone.saveDraft({ reference: 'Draft' });
    server.sessions.revokeSessions(phone.session.userId);
    phone.goOnline();
    await phone.waitForSignOut();
    return { phone, report, server };
  }

  it('returns to Sign-in with the number of waiting reports, also after a restart', async () => {
    const { phone } = await startWithEndedSession();

    await phone.restartApp();

    expect(phone.state.session).toEqual({
      status: 'signedOut',
      notice: { reason: 'expired', displayName: 'Sam Okoro', unsentCount: 1 },
    });
  });

  it("keeps the report and the draft for the user's next sign-in", async () => {
    const { phone, report, server } = await startWithEndedSession();

    await phone.signIn('operator');
    await phone.waitForSync();

    expect(getServerReport(server, report.id).photos).toHaveLength(1);
    expect(phone.state.drafts).toHaveLength(1);
  });

  it('lets a second user neither see nor send them', async () => {
    const { phone, server } = await startWithEndedSession();

    await phone.signIn('secondOperator');
    await phone.waitForSync();

    expect(phone.state.outbox.recordsByReportId).toEqual({});
    expect(phone.state.drafts).toEqual([]);
    expect(server.database.listReports()).toEqual([]);
  });

  it("keeps the report through a second user's launch and sign-out", async () => {
    const { phone, report, server } = await startWithEndedSession();
    await phone.signIn('secondOperator');
    await phone.restartApp();
    await signOut(phone);

    await phone.signIn('operator');
    await phone.waitForSync();

    expect(getServerReport(server, report.id).photos).toHaveLength(1);
  });
});

describe('a deactivated user', () => {
  it('is signed out after the pending report and its photo are sent', async () => {
    const { phone, report, server } = await startWithUnsentReport();
    server.seed.users.operator.active = false;

    phone.goOnline();
    await phone.waitForSignOut();

    expect(getServerReport(server, report.id).photos).toHaveLength(1);
    expect(phone.state.session.notice).toMatchObject({ reason: 'deactivated', unsentCount: 0 });
  });

  it('keeps the report on the phone when the grace period has ended', async () => {
    const { phone, server } = await startWithUnsentReport();
    server.seed.users.operator.active = false;
    server.sessions.endGracePeriods();

    phone.goOnline();
    await phone.waitForSignOut();

    expect(phone.listStorageKeys('outbox')).toHaveLength(1);
    expect(phone.state.session.notice).toMatchObject({ reason: 'deactivated', unsentCount: 1 });
  });
});

describe('a confirmed sign-out', () => {
  it("deletes the user's records, drafts, caches, photos and tokens", async () => {
    const { phone } = await startWithUnsentReport();
    await phone.saveDraft({ photoCount: 1 });

    await signOut(phone);

    const { storage, secureStorage, photoStorage } = phone.adapters;
    expect([...storage.values, ...secureStorage.values, ...photoStorage.filesByUri]).toEqual([]);
  });

  it('ends the session on the server', async () => {
    const phone = await startPhone();

    await signOut(phone);
    await phone.process.waitForResponses();

    expect(phone.server.sessions.countSessions()).toBe(0);
  });

  it('stops a running sync, which then sends and stores nothing', async () => {
    const { phone, server } = await startWithUnsentReport();
    const { processor } = phone.session;
    const releaseResponse = server.faults.holdResponses({ match: CREATE_REQUEST });
    phone.goOnline();
    await server.waitForRequests(CREATE_REQUEST);

    await signOut(phone);
    releaseResponse();
    await processor.waitUntilIdle();

    expect(server.listRequests(/photos/)).toEqual([]);
    expect(phone.adapters.storage.values.size).toBe(0);
  });
});
