import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { App } from '../../src/App';
import { createRuntime } from '../../src/services/runtime';
import { createBrowserAdapters } from '../adapters/browser/browserAdapters';

// The bottom sheet calls this when an input loses focus, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser scrolls the whole page to an input that takes focus while its sheet is still opening.
const focusElement = HTMLElement.prototype.focus;
HTMLElement.prototype.focus = function focusWithoutScrolling() {
  focusElement.call(this, { preventScroll: true });
};

void createBrowserAdapters().then((adapters) => {
  // The end-to-end tests store their server's address, so that one build serves any port.
  const apiUrl = localStorage.getItem('preview:apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
  const runtime = createRuntime(adapters, apiUrl);
  registerRootComponent(() => <App runtime={runtime} />);
});
