import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openApi';
import { serverModules } from '../src/modules';

await writeFile('openapi.json', `${JSON.stringify(buildOpenApiDocument(serverModules), null, 2)}\n`);
