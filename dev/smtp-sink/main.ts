import { startSmtpSink } from './smtpSink';

const smtpPort = Number(process.env.SMTP_PORT ?? 2525);
const httpPort = Number(process.env.HTTP_PORT ?? 2580);

void startSmtpSink({ smtpPort, httpPort }).then(() => {
  console.log(`SMTP sink on port ${smtpPort}; inbox at http://localhost:${httpPort}`);
});
