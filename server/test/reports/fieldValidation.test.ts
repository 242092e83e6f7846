import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import validationCases from '../fixtures/field-validation-cases.json' with { type: 'json' };
import { createCompanyFixture, createTestField, createTestModule } from '../support/factories.js';
import { putReport } from '../support/reportFactories.js';

const { company, operator, site } = await createCompanyFixture();

async function submitValues(fields, values) {
  const module = await createTestModule(company, { fields });
  return putReport(operator, { module, site }, { values });
}

function createPhotoIds(count) {
  return Array.from({ length: count }, () => randomUUID());
}

describe('the cases that the app shares', () => {
  const validCases = validationCases.filter(({ expectedError }) => expectedError === null);
  const invalidCases = validationCases.filter(({ expectedError }) => expectedError !== null);

  it.each(validCases)('accepts $description', async (testCase) => {
    const field = createTestField(testCase.field);

    const response = await submitValues([field], { [field.id]: testCase.value });

    expect(response.status).toBe(201);
  });

  it.each(invalidCases)('returns $expectedError for $description', async (testCase) => {
    const field = createTestField(testCase.field);

    const response = await submitValues([field], { [field.id]: testCase.value });

    expect(response.status).toBe(400);
    expect(response.body.details).toMatchObject([
      { path: `values.${field.id}`, code: testCase.expectedError },
    ]);
  });
});

describe('field values', () => {
  it('limits photos to 6 across the fields of a report', async () => {
    const first = createTestField({ kind: 'photos' });
    const second = createTestField({ kind: 'photos' });

    const response = await submitValues([first, second], {
      [first.id]: createPhotoIds(4),
      [second.id]: createPhotoIds(3),
    });

    expect(response.body.details).toMatchObject([
      { path: `values.${second.id}`, code: 'too_many_photos' },
    ]);
  });

  it('rejects a photo id that is not a UUID', async () => {
    const field = createTestField({ kind: 'photos' });

    const response = await submitValues([field], { [field.id]: ['IMG_0001.jpg'] });

    expect(response.body.details).toMatchObject([{ code: 'wrong_type' }]);
  });

  it('rejects a field id that the module version does not have', async () => {
    const fieldId = randomUUID();

    const response = await submitValues([createTestField()], { [fieldId]: 'Torn' });

    expect(response.body.details).toMatchObject([
      { path: `values.${fieldId}`, code: 'unknown_field' },
    ]);
  });

  it('names every invalid field', async () => {
    const fields = [createTestField({ required: true }), createTestField({ required: true })];

    const response = await submitValues(fields, {});

    expect(response.body.details).toMatchObject(fields.map(({ id }) => ({ path: `values.${id}` })));
  });

  it.each([
    ['text', '  Torn wrap\n', 'Torn wrap'],
    ['text', 'a\u0000b\ud83dc', 'abc'],
    ['text', "'); drop table reports; --", "'); drop table reports; --"],
    ['barcode', '10LOT7\u001d\u00003712', '10LOT7\u001d3712'],
    ['number', 0, 0],
    ['yesno', false, false],
    ['text', '  ', undefined],
    ['photos', [], undefined],
  ])('stores the %s value %j as %j', async (kind, value, expectedValue) => {
    const field = createTestField({ kind });

    const response = await submitValues([field], { [field.id]: value });

    expect(response.body.values[field.id]).toBe(expectedValue);
  });
});
