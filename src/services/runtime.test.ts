import { AppProcess } from '../../dev/testing/AppProcess';
import { getServerReport } from '../../dev/testing/factories';
import { startPhone } from '../../dev/testing/HeadlessPhone';
import { api } from '../api/api';
import { syncInBackground } from './runtime';

describe('the background task', () => {
  it('sends the queue in a process that has no user interface', async () => {
    const phone = await startPhone({ isOffline: true });
    const report = await phone.saveReport({ photoCount: 1 });
    phone.terminateApp();
    phone.goOnline();
    phone.process = new AppProcess(phone.adapters, phone.server.url, phone.clock);

    await syncInBackground(phone.runtime);

    expect(getServerReport(phone.server, report.id).photos).toHaveLength(1);
  });

  it('shares the run of an open app', async () => {
    const phone = await startPhone({ isOffline: true });
    await phone.saveReport();

    phone.goOnline();
    await syncInBackground(phone.runtime);

    expect(phone.server.listRequests(/^PUT/)).toHaveLength(1);
  });

  it('sends no request when nobody is signed in', async () => {
    const phone = await startPhone({ signedInAs: undefined });

    await syncInBackground(phone.runtime);

    expect(phone.server.listRequests()).toEqual([]);
  });
});

it('fetches an open list once after a run that sends several items', async () => {
  const phone = await startPhone();
  await phone.runtime.store.dispatch(api.endpoints.listReportPages.initiate({}));
  const sendJson = jest.spyOn(phone.runtime.apiClient, 'sendJson');

  await phone.saveReport({ photoCount: 4 });
  await phone.waitForSync();

  expect(sendJson.mock.calls.filter(([{ url }]) => url === '/reports')).toHaveLength(1);
});
