import { runCommand } from '../commandLine';
import { createStartCommand } from '../server/createStartCommand';

// The build writes the server next to this file's bundle.
runCommand(createStartCommand(async () => __dirname));
