import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';
import { createApiClient, createCompany } from './server';

/** Signs in as the admin of a new company. Returns its users and an API client of the admin. */
export async function openManage(app: AppDriver, seed, prepareCompany = async (_client) => {}) {
  const users = await createCompany(seed);
  const client = await createApiClient(users.admin);
  await prepareCompany(client);
  await app.signIn(users.admin);
  await app.openTab('Manage');
  return { ...users, client };
}

export async function findServerModule(client, name: string) {
  const { data: modules } = await client.get('/admin/modules');
  return modules.find((module) => module.name === name);
}

/** Saves `changes` as another admin would. */
export async function changeServerModule(client, name: string, changes) {
  const module = await findServerModule(client, name);
  const { data } = await client.put(`/admin/modules/${module.id}`, {
    ...module,
    ...changes,
    baseVersion: module.version,
  });
  return data;
}

/** Presses a field's handle and moves it over another field. The caller releases the mouse. */
export async function startFieldDrag(app: AppDriver, fieldName: RegExp, targetName: RegExp) {
  await app.getByRole('button', fieldName).hover();
  const from = await app.getByRole('button', fieldName).boundingBox();
  const to = await app.getByRole('button', targetName).boundingBox();
  const handleX = from.x + from.width + 28;
  await app.page.mouse.move(handleX, from.y + from.height / 2);
  await app.page.mouse.down();
  // The row grows once the drag is active.
  await expect
    .poll(async () => (await app.getByRole('button', fieldName).boundingBox()).width)
    .toBeGreaterThan(from.width);
  await app.page.mouse.move(handleX, to.y + to.height / 2, { steps: 12 });
  await expect
    .poll(async () => (await app.getByRole('button', targetName).boundingBox()).y)
    .not.toBe(to.y);
}

/** Presses the backdrop above the sheet named `title`. */
export async function dismissSheet(app: AppDriver, title: string) {
  await app.getByRole('heading', title).hover();
  await app.page.mouse.click(8, 8);
}
