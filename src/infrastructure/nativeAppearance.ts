import { Appearance } from 'react-native';
import { watchState, type AppStore } from '../redux/store';

/** Applies the user's Light or Dark choice to system UI too: date dialog, pickers, share sheet. */
export function syncNativeAppearance(store: AppStore): void {
  watchState(
    store,
    (state) => state.device.appearance,
    (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  );
}
