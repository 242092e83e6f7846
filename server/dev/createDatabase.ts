// Runs before `npm run dev` starts anything, so that a failed login is one message.
import { createDevelopmentDatabaseIfMissing } from './databases.js';

await createDevelopmentDatabaseIfMissing().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
