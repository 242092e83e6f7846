import { networkInterfaces } from 'node:os';

export const PORTS = { server: 3000, smtp: 2525, inbox: 2580, phone: 8081, preview: 8101 };

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  // Expo's own variable selects the address on a machine with several networks.
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? 'localhost';
}
