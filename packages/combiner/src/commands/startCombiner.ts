import { buildPage } from '../buildPage';
import { runCommand } from '../commandLine';
import { createStartCommand } from '../server/createStartCommand';

runCommand(createStartCommand(buildPage));
