import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

/** Creates a site, a module, an operator and an admin who is emailed about every report. */
export async function setUpCompany(url: string, runScript) {
  async function acceptInvitation(email: string, setPasswordUrl: string): Promise<string> {
    const token = new URL(setPasswordUrl).searchParams.get('token');
    const password = randomUUID();
    await supertest(url).post('/auth/set-password').send({ token, password }).expect(204);
    const response = await supertest(url).post('/auth/login').send({ email, password }).expect(200);
    return response.body.sessionToken;
  }

  const adminEmail = 'ana@example.com';
  const options = ['--name=Example Logistics', `--admin-email=${adminEmail}`, '--admin-name=Ana'];
  const output = await runScript('createCompany.js', ...options);
  const adminToken = await acceptInvitation(adminEmail, output.trim().split('\n').at(-1));
  const adminClient = supertest.agent(url).auth(adminToken, { type: 'bearer' });

  async function createResource(path: string, body: object) {
    const response = await adminClient.post(path).send(body).expect(201);
    return response.body;
  }

  const site = await createResource('/admin/sites', { name: 'North DC', timeZone: 'UTC' });
  const module = await createResource('/admin/modules', {
    name: 'Damaged pallet',
    icon: 'damaged-box',
    active: true,
    fields: [{ id: randomUUID(), label: 'Photos', kind: 'photos', required: true }],
  });
  const { user, setPasswordUrl } = await createResource('/users/invite', {
    email: 'sam@example.com',
    displayName: 'Sam',
    role: 'operator',
    siteIds: [site.id],
  });
  await adminClient
    .put('/preferences/subscriptions')
    .send({ siteId: site.id, moduleIds: [module.id], onNew: true })
    .expect(200);
  const operatorToken = await acceptInvitation(user.email, setPasswordUrl);
  return { site, module, adminEmail, operatorToken };
}
