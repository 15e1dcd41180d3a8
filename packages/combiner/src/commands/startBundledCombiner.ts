import path from 'node:path';

import { runCommand } from '../commandLine';
import { createStartCommand } from '../server/createStartCommand';
import { readPageFiles } from '../server/pageFiles';

// The build writes the page next to this file's bundle.
runCommand(
  createStartCommand(() => readPageFiles(path.join(__dirname, 'page'))),
);
