import { createCompanyFixture, createTestField } from '../support/factories.js';

export function createChoiceField(options = ['Crushed', 'Torn', 'Wet']) {
  return createTestField({ label: 'Damage', kind: 'choice', options });
}

export function postModule(admin, overrides = {}) {
  return admin.client.post('/admin/modules').send({
    name: 'Damaged pallet',
    icon: 'damaged-box',
    active: true,
    fields: [createChoiceField(), createTestField()],
    ...overrides,
  });
}

/** Saves an edit that started from `module`. */
export function putModule(admin, module, overrides = {}) {
  const { id, name, icon, active, fields, version, revision } = module;
  return admin.client.put(`/admin/modules/${id}`).send({
    name,
    icon,
    active,
    fields,
    baseVersion: version,
    baseRevision: revision,
    ...overrides,
  });
}

export function patchModule(admin, module, active) {
  return admin.client.patch(`/admin/modules/${module.id}`).send({ active });
}

/** Extends the company fixture with a module as the API returns it. */
export async function createEditorFixture() {
  const fixture = await createCompanyFixture();
  const response = await postModule(fixture.admin).expect(201);
  return { ...fixture, module: response.body };
}
