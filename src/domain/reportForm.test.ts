import {
  convertContentToForm,
  convertFormToContent,
  findInputError,
  findReferenceError,
  isFormEmpty,
} from './reportForm';

function createField(kind, overrides = {}) {
  return { id: kind, label: kind, kind, required: false, ...overrides };
}

const FIELDS = ['text', 'number', 'date', 'yesno', 'barcode', 'photos'].map((kind) =>
  createField(kind),
);

function createFormValues(inputs = {}, reference = '') {
  const emptyInputs = { text: '', number: '', date: '', yesno: '', barcode: '', photos: [] };
  return { reference, labelValues: {}, inputs: { ...emptyInputs, ...inputs } };
}

describe('findInputError', () => {
  it.each([
    ['number', '0', undefined],
    ['yesno', false, undefined],
    ['text', ' \n ', 'Fill this in'],
    ['number', ' ', 'Enter a number'],
    ['barcode', ']C0', 'Scan or type a code'],
    ['photos', [], 'Add a photo'],
  ])('returns for a required %s field with %j: %s', (kind, input, expectedMessage) => {
    expect(findInputError(createField(kind, { required: true }), input, '.')).toBe(expectedMessage);
  });

  it.each([
    ['1.2.3', 'Enter a number, like 12 or 12,5'],
    ['1.234', 'Write 1234 or 1,234'],
    ['1234567890123456', 'At most 15 digits'],
    ['0,4', 'Enter 0,5 to 99'],
    ['100', 'Enter 0,5 to 99'],
  ])('returns for an optional number field with %j: %s', (input, expectedMessage) => {
    const field = createField('number', { min: 0.5, max: 99 });

    expect(findInputError(field, input, ',')).toBe(expectedMessage);
  });
});

describe('findReferenceError', () => {
  it.each([
    ['40 characters', 'A'.repeat(40), undefined],
    ['40 emoji', '📦'.repeat(40), undefined],
    [
      'a longer label with a pallet number',
      '(00)340123450000000017(02)03761204005181(37)48',
      undefined,
    ],
    ['41 characters', 'A'.repeat(41), 'At most 40 characters, this has 41'],
  ])('checks a reference of %s', (_description, reference, expectedMessage) => {
    expect(findReferenceError({ reference, labelValues: {} })).toBe(expectedMessage);
  });

  it('rejects more label values than the server accepts', () => {
    const entries = Array.from({ length: 51 }, (_, index) => [3100 + index, '000001']);

    const error = findReferenceError({ reference: 'L1', labelValues: Object.fromEntries(entries) });

    expect(error).toMatch(/more than 50 values/);
  });
});

describe('convertFormToContent', () => {
  it('leaves out empty fields', () => {
    const content = convertFormToContent(FIELDS, createFormValues({ text: '  ' }, ' '), '.');

    expect(content).toStrictEqual({ reference: null, labelValues: {}, values: {} });
  });

  it.each([
    ['number', '12,5', 12.5],
    ['number', '0', 0],
    ['yesno', false, false],
    ['text', ' Wet\u0000 floor\ude00 💧\ud83d ', 'Wet floor 💧'],
    ['barcode', ']C110L2611A\u001d3748', '(10)L2611A(37)48'],
  ])('converts the %s input %j to %j', (kind, input, expectedValue) => {
    const { values } = convertFormToContent(FIELDS, createFormValues({ [kind]: input }), '.');

    expect(values).toEqual({ [kind]: expectedValue });
  });

  it('parses a label that a scanner typed into the reference without Enter', () => {
    const content = convertFormToContent(FIELDS, createFormValues({}, '00340123450000000017'), '.');

    expect(content).toMatchObject({
      reference: '340123450000000017',
      labelValues: { '00': '340123450000000017' },
    });
  });

  it('returns the content that filled an unchanged form', () => {
    const content = {
      reference: 'L2611A',
      labelValues: { '00': '340123450000000017', '10': 'L2611A' },
      values: {
        number: 1.234,
        date: '2027-01-08',
        yesno: false,
        barcode: '007',
        photos: ['photo-1'],
      },
    };

    const formValues = convertContentToForm(FIELDS, content, ',');

    expect(convertFormToContent(FIELDS, formValues, ',')).toEqual(content);
  });
});

describe('isFormEmpty', () => {
  it.each([
    ['whitespace', createFormValues({ text: ' ' }), true],
    ['a reference', createFormValues({}, 'L1'), false],
    ['the answer No', createFormValues({ yesno: false }), false],
    ['an open photo library', { ...createFormValues(), pickerFieldId: 'photos' }, false],
  ])('checks a form with only %s', (_description, formValues, expected) => {
    expect(isFormEmpty(formValues)).toBe(expected);
  });
});
