import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../bootstrap.js';
import { openApiDocument } from './openapi';

writeFileSync(join(root, 'docs/openapi.json'), openApiDocument());
