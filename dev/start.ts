import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { getLanAddress, PORTS } from './startup/addresses';
import { checkPrerequisites } from './startup/prerequisites';
import { printSummaryWhenReady } from './startup/summary';

if (!checkPrerequisites()) {
  process.exit(1);
}

const lanAddress = getLanAddress();
const lanApiUrl = `http://${lanAddress}:${PORTS.server}`;

const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'server',
    command: 'npm run dev --silent --prefix server',
    env: { HOST: '0.0.0.0', PORT: PORTS.server, PUBLIC_URL: lanApiUrl },
  },
  {
    name: 'mail',
    command: 'tsx dev/smtp-sink/main.ts',
    env: { SMTP_PORT: PORTS.smtp, HTTP_PORT: PORTS.inbox },
  },
  {
    name: 'preview',
    command: `expo start dev/preview --port ${PORTS.preview}`,
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: `http://localhost:${PORTS.server}` },
  },
  {
    name: 'phone',
    command: `expo start --port ${PORTS.phone}`,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: lanApiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
    // Expo prints its QR code and reads its shortcuts only when it inherits the terminal.
    raw: true,
  },
];

// Expo reads Ctrl+C as a key press and exits, which then ends the other commands.
concurrently(commands, {
  killOthersOn: ['success', 'failure'],
  successCondition: 'first',
  prefixColors: 'auto',
}).result.catch(() => {
  process.exitCode = 1;
});

void printSummaryWhenReady(lanAddress);
