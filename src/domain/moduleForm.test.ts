import {
  areFieldsEqual,
  convertFieldToForm,
  convertFormToField,
  findLimitError,
  findOptionError,
} from './moduleForm';

const toOptions = (texts) => texts.map((text) => ({ text }));
const createForm = (values) => ({
  ...convertFieldToForm(undefined, '.'),
  label: 'Damage',
  ...values,
});

describe('convertFormToField', () => {
  it('drops blank options and surplus spaces', () => {
    const form = createForm({ kind: 'choice', options: toOptions([' Torn  wrap ', ' ', 'Wet']) });

    expect(convertFormToField('id', form, '.').options).toEqual(['Torn wrap', 'Wet']);
  });

  it.each([
    ['1,5', 1.5],
    [' 1.5 ', 1.5],
    ['−18', -18],
    ['0', 0],
    ['', undefined],
  ])('reads the minimum %j as %s', (min, expectedMin) => {
    expect(convertFormToField('id', createForm({ kind: 'number', min }), '.').min).toBe(
      expectedMin,
    );
  });

  it('drops the settings of other kinds', () => {
    const form = createForm({ kind: 'text', options: toOptions(['Torn', 'Wet']), min: '1' });

    expect(convertFormToField('id', form, '.')).toEqual({
      id: 'id',
      label: 'Damage',
      kind: 'text',
      required: false,
    });
  });

  it.each(['.', ','])('restores a field from its form with the separator %j', (separator) => {
    const field = { id: 'id', label: 'Weight', kind: 'number', required: true, min: 0, max: 1.234 };

    expect(convertFormToField('id', convertFieldToForm(field, separator), separator)).toEqual(
      field,
    );
  });
});

describe('findOptionError', () => {
  it.each([
    [
      ['Torn', 'Wet', ''],
      [undefined, undefined, undefined],
    ],
    [
      ['Torn', ' ', ''],
      [undefined, 'Enter at least 2 options', undefined],
    ],
    [
      ['Torn wrap', ' TORN  wrap'],
      [undefined, 'This option is already in the list'],
    ],
    [
      ['📦'.repeat(60), 'x'.repeat(61)],
      [undefined, 'At most 60 characters, this has 61'],
    ],
  ])('gives the options %j the messages %j', (texts, expectedMessages) => {
    expect(texts.map((_, index) => findOptionError(toOptions(texts), index))).toEqual(
      expectedMessages,
    );
  });
});

describe('findLimitError', () => {
  it.each([
    ['10,5', '9', 'Must not be above the maximum'],
    ['1', '0', 'Must not be above the maximum'],
    ['9', '10', undefined],
    ['5', '5', undefined],
    ['5', '', undefined],
    ['five', '', 'Enter a number, like 12 or 12.5'],
  ])('gives the minimum %j with the maximum %j the message %j', (min, max, expectedMessage) => {
    expect(findLimitError({ min, max }, 'min', '.')).toBe(expectedMessage);
  });
});

describe('areFieldsEqual', () => {
  const note = { id: 'a', label: 'Note', kind: 'text', required: false };
  const photos = { id: 'b', label: 'Photos', kind: 'photos', required: false };

  it('ignores the order of properties', () => {
    expect(
      areFieldsEqual([note], [{ required: false, kind: 'text', label: 'Note', id: 'a' }]),
    ).toBe(true);
  });

  it('detects another order of fields', () => {
    expect(areFieldsEqual([note, photos], [photos, note])).toBe(false);
  });
});
