import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../services/logWarning');

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

beforeEach(() => {
  open.mockReset();
  dismiss.mockReset().mockResolvedValue(true);
});

function createProps() {
  return { initialDate: new Date(2027, 0, 8), onSelect: jest.fn(), onCancel: jest.fn() };
}

function renderPicker() {
  const props = createProps();
  const view = render(<AndroidDatePicker {...props} />);
  return { ...props, view, dialog: open.mock.lastCall[0] };
}

it('opens one dialog at the initial date, however often it renders', () => {
  const { view, initialDate } = renderPicker();

  view.rerender(<AndroidDatePicker {...createProps()} />);

  expect(open.mock.calls).toMatchObject([[{ mode: 'date', value: initialDate }]]);
});

it('passes the selected date to the latest onSelect', () => {
  const { view, dialog } = renderPicker();
  const latestProps = createProps();
  view.rerender(<AndroidDatePicker {...latestProps} />);

  dialog.onValueChange({}, new Date(2027, 1, 3));

  expect(latestProps.onSelect).toHaveBeenCalledWith(new Date(2027, 1, 3));
});

it.each(['onDismiss', 'onError'])('cancels when the dialog calls %s', (callbackName) => {
  const { dialog, onCancel } = renderPicker();

  dialog[callbackName]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount without cancelling', () => {
  const { view, dialog, onCancel } = renderPicker();
  dismiss.mockImplementation(async () => dialog.onDismiss());

  view.unmount();

  expect(dismiss).toHaveBeenCalledWith('date');
  expect(onCancel).not.toHaveBeenCalled();
});
