import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseSettings } from '../config.js';
import { emailSchema } from '../http/schemas.js';
import { companyNameSchema } from '../users/companies.schemas.js';
import { createCompany } from '../users/invitations.service.js';
import { displayNameSchema } from '../users/users.schemas.js';
import { runCommand } from './runCommand.js';
import { assertDatabaseMigrated } from './startupChecks.js';

const USAGE = 'Usage: npm run create-company -- --name NAME --admin-email EMAIL --admin-name NAME';

const optionsSchema = z.object({
  name: companyNameSchema,
  'admin-email': emailSchema,
  'admin-name': displayNameSchema,
});

await runCommand(async (dependencies) => {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      'admin-email': { type: 'string' },
      'admin-name': { type: 'string' },
    },
  });
  const options = parseSettings(optionsSchema, values, USAGE);
  await assertDatabaseMigrated(dependencies);
  const { user, setPasswordUrl } = await createCompany(dependencies, options.name, {
    email: options['admin-email'],
    displayName: options['admin-name'],
  });
  await dependencies.pool.end();
  console.log(`Created ${options.name}. Set the password of ${user.email} within 7 days at:`);
  console.log(setPasswordUrl);
});
