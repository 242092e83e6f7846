import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createCompanyFixture, createTestField } from '../support/factories.js';
import { createReportFixture } from '../support/reportFactories.js';
import { database } from '../support/testServer.js';
import {
  createChoiceField,
  createEditorFixture,
  patchModule,
  postModule,
} from './moduleRequests.js';

function createOptions(count) {
  return Array.from({ length: count }, (_, index) => String(index).padEnd(60, 'é'));
}

describe('POST /admin/modules', () => {
  it('stores version 1 with the fields in order', async () => {
    const { admin } = await createCompanyFixture();
    const fields = [createChoiceField(), createTestField({ kind: 'number', min: 0, max: 0 })];

    await postModule(admin, { name: ' Near miss ', fields }).expect(201);

    const response = await admin.client.get('/admin/modules');
    expect(response.body).toMatchObject([
      { name: 'Near miss', version: 1, fields, reportCount: 0 },
    ]);
  });

  it("drops the settings that do not apply to a field's kind", async () => {
    const { admin } = await createCompanyFixture();
    const field = createTestField();

    const response = await postModule(admin, {
      fields: [{ ...field, options: [], min: 3, max: null }],
    });

    expect(response.body.fields).toEqual([field]);
  });

  it('accepts a module at every limit', async () => {
    const { admin } = await createCompanyFixture();
    const fields = Array.from({ length: 50 }, () => createChoiceField(createOptions(30)));

    const response = await postModule(admin, { name: '📦'.repeat(40), fields });

    expect(response.status).toBe(201);
  });

  it.each([
    ['name', 'too_small', { name: ' ' }],
    ['name', 'too_big', { name: 'x'.repeat(41) }],
    ['fields', 'too_big', { fields: Array.from({ length: 51 }, () => createTestField()) }],
    ['fields.1.id', 'duplicate_id', { fields: Array(2).fill(createTestField()) }],
    ['fields.0.label', 'too_big', { fields: [createTestField({ label: 'x'.repeat(61) })] }],
    ['fields.0.options', 'too_small', { fields: [createTestField({ kind: 'choice' })] }],
    ['fields.0.options', 'too_small', { fields: [createChoiceField(['Wet'])] }],
    ['fields.0.options', 'too_big', { fields: [createChoiceField(createOptions(31))] }],
    ['fields.0.options.1', 'too_big', { fields: [createChoiceField(['Wet', 'x'.repeat(61)])] }],
    ['fields.0.options.1', 'duplicate_option', { fields: [createChoiceField(['Wet', ' wet '])] }],
    [
      'fields.0.min',
      'min_above_max',
      { fields: [createTestField({ kind: 'number', min: 1, max: 0 })] },
    ],
  ])('returns 400 with path %s and code %s', async (path, code, overrides) => {
    const { admin } = await createCompanyFixture();

    const response = await postModule(admin, overrides);

    expect(response.status).toBe(400);
    expect(response.body.details).toMatchObject([{ path, code }]);
  });
});

describe('GET /admin/modules', () => {
  it('counts the reports of a deleted site', async () => {
    const { admin, site } = await createReportFixture();
    await admin.client.delete(`/admin/sites/${site.id}`);

    const response = await admin.client.get('/admin/modules');

    expect(response.body).toMatchObject([{ reportCount: 1 }]);
  });

  it('caps reportCount at 1000', async () => {
    const { admin, report } = await createReportFixture();
    const copiedColumns = sql`company_id, module_id, module_version, site_id, author_id,
      field_values, search_text, photo_ids, created_at, reported_at`;
    await sql`
      insert into reports (id, report_number, ${copiedColumns})
      select gen_random_uuid(), generate_series(2, 1001), ${copiedColumns}
      from reports where id = ${report.id}
    `.execute(database);

    const response = await admin.client.get('/admin/modules');

    expect(response.body).toMatchObject([{ reportCount: 1000 }]);
  });
});

describe('PATCH /admin/modules/{id}', () => {
  it('deactivates the module without a new version', async () => {
    const { admin, module } = await createEditorFixture();

    await patchModule(admin, module, false).expect(200);

    const response = await admin.client.get('/admin/modules');
    expect(response.body).toMatchObject([{ active: false, version: 1 }]);
  });
});

describe('DELETE /admin/modules/{id}', () => {
  it('removes a module without reports', async () => {
    const { admin, module } = await createEditorFixture();

    await admin.client.delete(`/admin/modules/${module.id}`).expect(204);

    await admin.client.get('/admin/modules').expect(200, []);
  });

  it('returns 409 for a module with reports', async () => {
    const { admin, module } = await createReportFixture();

    const response = await admin.client.delete(`/admin/modules/${module.id}`);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('module_has_reports');
  });
});
