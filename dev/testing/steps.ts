import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, RefreshControl } from 'react-native';

type Name = string | RegExp;

/** Waits until the control is on the screen and enabled. */
async function pressControl(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function pressRadio(name: Name) {
  return pressControl('radio', name);
}

export function pressCheckbox(name: Name) {
  return pressControl('checkbox', name);
}

export function pressSwitch(name: Name) {
  return pressControl('switch', name);
}

export function openTab(name: Name) {
  return pressControl('tab', name);
}

export async function selectOption(dropdownName: Name, optionName: Name) {
  await pressButton(dropdownName);
  await pressRadio(optionName);
}

export async function fillInput(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** A keyboard scanner types the code, followed by Enter. */
export async function scanWithKeyboard(label: Name, text: string) {
  await fillInput(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } });
}

/** Android sends its back button to the topmost modal, and to `BackHandler` when there is none. */
export function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (modal) {
    fireEvent(modal, 'requestClose');
  } else {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }
}

/** Uses the system button on Android, and the button named `iosButtonName` on iOS. */
export async function goBack(iosButtonName = 'Back') {
  await screen.findByRole('button', { name: iosButtonName });
  if (Platform.OS === 'android') {
    pressAndroidBack();
  } else {
    await pressButton(iosButtonName);
  }
}

/** Uses the system button on Android, and VoiceOver's escape gesture on iOS. */
export function dismissSheet(title: string) {
  if (Platform.OS === 'android') {
    pressAndroidBack();
  } else {
    fireEvent(screen.getByLabelText(title), 'accessibilityEscape');
  }
}

/** Pulls the screen that was opened last. */
export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}

export function performAccessibilityAction(element, actionName: string) {
  expect(element.props.accessibilityActions.map(({ name }) => name)).toContain(actionName);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export function waitForTextRemoval(text: Name) {
  // Comparing a count avoids formatting an element tree after each unsuccessful attempt.
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
