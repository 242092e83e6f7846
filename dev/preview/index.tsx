import { registerRootComponent } from 'expo';
import { Dimensions, TextInput } from 'react-native';
import { App } from '../../src/App';
import { createRuntime } from '../../src/services/runtime';
import { createBrowserAdapters } from '../adapters/browser/browserAdapters';

// The bottom sheet calls this when an input loses focus, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser has no system font scale, so the large-text screenshots store one.
Dimensions.get('window').fontScale = Number(localStorage.getItem('preview:fontScale') ?? 1);

// To reveal a focused element, a browser also scrolls views that clip their content. A phone does not.
addEventListener(
  'scroll',
  ({ target }) => {
    const element = target instanceof Element ? target : document.documentElement;
    if (!/auto|scroll/.test(getComputedStyle(element).overflow) && !element.matches('input')) {
      Element.prototype.scrollTo.call(element, 0, 0);
    }
  },
  { capture: true },
);

void createBrowserAdapters().then((adapters) => {
  // The end-to-end tests store their server's address, so that one build serves any port.
  const apiUrl = localStorage.getItem('preview:apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
  const runtime = createRuntime(adapters, apiUrl);
  registerRootComponent(() => <App runtime={runtime} />);
});
