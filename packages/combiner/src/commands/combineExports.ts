import { createCombineCommand } from '../combine-exports/createCombineCommand';
import { runCommand } from '../commandLine';

runCommand(createCombineCommand(process.stdout, console.error));
