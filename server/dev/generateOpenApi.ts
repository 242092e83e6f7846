import { writeFile } from 'node:fs/promises';
import packageJson from '../package.json' with { type: 'json' };
import { createOpenApiDocument } from '../src/http/openApiDocument.js';
import { routes } from '../src/routes.js';

const document = createOpenApiDocument(routes, packageJson.version);
const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(document, null, 2)}\n`);
