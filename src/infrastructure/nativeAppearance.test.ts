import { Appearance } from 'react-native';
import { appearanceChanged } from '../redux/deviceSlice';
import { createStore } from '../redux/store';
import { syncNativeAppearance } from './nativeAppearance';

it('overrides the native color scheme until the user returns to System', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();
  const store = createStore({ sendJson: jest.fn() });
  syncNativeAppearance(store);

  store.dispatch(appearanceChanged('dark'));
  store.dispatch(appearanceChanged('system'));

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
