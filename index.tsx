import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './src/App';
import { registerBackgroundSync } from './src/infrastructure/backgroundSync';
import { createNativeAdapters } from './src/infrastructure/nativeAdapters';
import { syncNativeAppearance } from './src/infrastructure/nativeAppearance';
import { deleteTemporaryFiles } from './src/infrastructure/temporaryFiles';
import { createRuntime, syncInBackground } from './src/services/runtime';

// <App> hides the splash screen once the stored session and the fonts have loaded.
void SplashScreen.preventAutoHideAsync();
deleteTemporaryFiles();

const runtime = createRuntime(createNativeAdapters(), process.env.EXPO_PUBLIC_API_URL);
syncNativeAppearance(runtime.store);
void registerBackgroundSync(() => syncInBackground(runtime));
registerRootComponent(() => <App runtime={runtime} />);
