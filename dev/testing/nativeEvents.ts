import { EventEmitter } from 'node:events';
import { AppState, Linking, type AppStateStatus } from 'react-native';

const emitter = new EventEmitter().setMaxListeners(0);

function addEventListener(eventName, listener) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

// The mocks of React Native's Jest preset never call their listeners.
Object.assign(AppState, { addEventListener, currentState: 'active' });
Object.assign(Linking, { addEventListener, getInitialURL: jest.fn(async () => null) });

export function emitAppState(status: AppStateStatus) {
  emitter.emit('change', status);
}

export function emitLink(url: string) {
  emitter.emit('url', { url });
}
