import validationCases from '../../server/test/fixtures/field-validation-cases.json';
import { validateFieldValue } from './fieldValidation';

// The server's tests use the same table, so the two rule sets cannot diverge unnoticed.
it.each(validationCases)(
  'returns $expectedError for: $description',
  ({ field, value, expectedError }) => {
    expect(validateFieldValue({ id: 'field', label: 'Field', ...field }, value)).toBe(
      expectedError,
    );
  },
);
