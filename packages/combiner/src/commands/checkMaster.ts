import { createCheckMasterCommand } from '../check-master/createCheckMasterCommand';
import { runCommand } from '../commandLine';

runCommand(createCheckMasterCommand(console.log));
