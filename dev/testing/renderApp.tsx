import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { api } from '../../src/api/api';
import { App } from '../../src/App';
import { selectOutboxSummary } from '../../src/redux/outboxSelectors';
import type { CameraBarcode } from '../../src/services/adapters';
import { startTestServer } from './factories';
import { emitLink } from './nativeEvents';
import { TestPhone, type PhoneOptions } from './TestPhone';

// The timeout only bounds a failing test, so it allows for a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// The dropdown opens only after measureInWindow has invoked its callback.
jest
  .mocked(View.prototype.measureInWindow)
  .mockImplementation((callback) => callback(0, 0, 400, 48));

// React captures a stack trace for every element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// Responses and timers update the app at moments that no act() scope of a test can enclose.
// React therefore schedules these updates as it does on a phone, and tests wait with findBy.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export class TestApp extends TestPhone {
  private unmountApp?: () => void;

  terminateApp() {
    // In one act() scope the screens unmount before they can react to the reset store.
    act(() => {
      super.terminateApp();
      this.unmountApp?.();
    });
    this.unmountApp = undefined;
    // Unmounting starts RTK Query's cache timers.
    super.terminateApp();
  }

  goOffline() {
    act(() => super.goOffline());
  }

  goOnline() {
    act(() => super.goOnline());
  }

  returnToForeground() {
    act(() => super.returnToForeground());
  }

  openLink(url: string) {
    act(() => emitLink(url));
  }

  /** RTK Query ignores a refetch while the same query is running. */
  async waitForQueries() {
    await act(() => Promise.all(this.runtime.store.dispatch(api.util.getRunningQueriesThunk())));
  }

  async waitForEmptyOutbox() {
    await waitFor(() => expect(selectOutboxSummary(this.state).unsentCount).toBe(0));
  }

  async waitForScanner() {
    await waitFor(() => expect(this.adapters.camera.scannerProps).not.toBeNull());
  }

  /** Waits for the scanner to open, and holds `barcode` in front of it. */
  async presentBarcode(barcode: CameraBarcode | string) {
    await this.waitForScanner();
    act(() => this.adapters.camera.presentBarcode(barcode));
  }

  /** Selects a `YYYY-MM-DD` date in the open date picker. */
  async pickDate(calendarDate: string) {
    fireEvent.changeText(await screen.findByLabelText('Date picker'), calendarDate);
    fireEvent.press(screen.getByLabelText('Confirm the date'));
  }

  protected async launchApp() {
    this.unmountApp = render(<App runtime={this.runtime} />).unmount;
    // A second call resolves after the one that <App> has started.
    await act(() => this.runtime.sessionManager.restoreSession());
    await this.waitForQueries();
  }
}

/**
 * Renders the whole app against a fake server, and resolves once the first screen has loaded.
 * Everything is stopped after the test. See `seedDatabase` for the users, sites and modules.
 */
export async function renderApp(options: PhoneOptions = {}) {
  return new TestApp(options.server ?? (await startTestServer()), options).start();
}
