import { expect } from '@playwright/test';
import axios, { create as createAxios } from 'axios';
import { password } from '../../dev/test-accounts.json';
import { apiUrl, inboxUrl } from './addresses';

/** Returns an axios instance that calls the API as `user`. */
export async function createApiClient(user) {
  const { data } = await axios.post(`${apiUrl}/auth/login`, { password, ...user });
  return createAxios({
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${data.sessionToken}` },
  });
}

/** Seeds a company that no other test uses, and returns its users by role. */
export async function createCompany(seed: 'empty' | 'modules' | 'reports') {
  const { data } = await axios.post(`${apiUrl}/dev/companies`, { seed });
  return data.users;
}

export async function listServerReports(user) {
  const client = await createApiClient(user);
  const { data } = await client.get('/reports');
  return Promise.all(data.items.map(async ({ id }) => (await client.get(`/reports/${id}`)).data));
}

export async function listEmails(address: string) {
  const { data } = await axios.get(`${inboxUrl}/messages`);
  return data.filter((message) => message.to.includes(address));
}

export async function waitForEmail(address: string) {
  await expect.poll(() => listEmails(address)).not.toEqual([]);
  return (await listEmails(address))[0];
}
