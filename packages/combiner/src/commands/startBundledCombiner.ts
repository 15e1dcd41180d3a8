import path from 'node:path';

import { runCommand } from '../commandLine';
import { createStartCommand } from '../server/createStartCommand';

// The build writes the page next to this file's bundle.
runCommand(createStartCommand(async () => path.join(__dirname, 'page')));
