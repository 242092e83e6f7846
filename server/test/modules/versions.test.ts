import { describe, expect, it } from 'vitest';
import { createTestField } from '../support/factories.js';
import { createTestReport } from '../support/reportFactories.js';
import { createEditorFixture, patchModule, putModule } from './moduleRequests.js';

const FIELD_EDITS = [
  ['rename', ([first, second]) => [{ ...first, label: 'Condition' }, second]],
  ['reorder', ([first, second]) => [second, first]],
  ['removal', ([, second]) => [second]],
  ['addition', (fields) => [...fields, createTestField()]],
];

describe('PUT /admin/modules/{id}', () => {
  it.each(FIELD_EDITS)('creates a version for a field %s', async (_name, editFields) => {
    const { admin, module } = await createEditorFixture();
    const fields = editFields(module.fields);

    await putModule(admin, module, { fields }).expect(200);

    const response = await admin.client.get('/admin/modules');
    expect(response.body).toMatchObject([{ version: 2, fields }]);
  });

  it.each(FIELD_EDITS)("keeps an old report's fields after a %s", async (_name, editFields) => {
    const { admin, operator, module, site } = await createEditorFixture();
    const report = await createTestReport(operator, { module, site });

    await putModule(admin, module, { fields: editFields(module.fields) }).expect(200);

    const response = await admin.client.get(`/reports/${report.id}`);
    expect(response.body.fields).toEqual(module.fields);
  });

  it.each([{ name: 'Broken pallet' }, { icon: 'truck' }, { active: false }])(
    'keeps the version for %j',
    async (changes) => {
      const { admin, module } = await createEditorFixture();

      const response = await putModule(admin, module, changes);

      expect(response.body).toEqual({ ...module, ...changes, revision: 2 });
    },
  );

  it("rejects a change of a field's kind", async () => {
    const { admin, module } = await createEditorFixture();

    const response = await putModule(admin, module, {
      fields: [{ ...module.fields[0], kind: 'date' }],
    });

    expect(response.body.details).toMatchObject([{ path: 'fields.0.kind', code: 'kind_changed' }]);
  });

  it('rejects a removed field that returns with another kind', async () => {
    const { admin, module } = await createEditorFixture();
    const { body: emptyModule } = await putModule(admin, module, { fields: [] });

    const response = await putModule(admin, emptyModule, {
      fields: [{ ...module.fields[0], kind: 'date' }],
    });

    expect(response.body.details).toMatchObject([{ code: 'kind_changed' }]);
  });

  it.each([
    ['rename', (admin, module) => putModule(admin, module, { name: 'Broken pallet' })],
    ['icon change', (admin, module) => putModule(admin, module, { icon: 'truck' })],
    ['deactivation', (admin, module) => patchModule(admin, module, false)],
  ])("returns 409 after another admin's %s", async (_name, saveFirst) => {
    const { admin, module } = await createEditorFixture();
    await saveFirst(admin, module);

    const response = await putModule(admin, module, { fields: [] });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('module_changed');
  });

  it('accepts one of two concurrent field edits without baseRevision', async () => {
    const { admin, module } = await createEditorFixture();
    const saveEdit = () =>
      putModule(admin, module, { fields: [createTestField()], baseRevision: undefined });

    const responses = await Promise.all([saveEdit(), saveEdit()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('changes nothing when a save is repeated', async () => {
    const { admin, module } = await createEditorFixture();
    const firstResponse = await putModule(admin, module, { fields: [] }).expect(200);

    const response = await putModule(admin, module, { fields: [] });

    expect(response.body).toEqual(firstResponse.body);
  });
});
