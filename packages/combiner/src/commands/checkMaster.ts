import { createCheckMasterCommand } from '../check-master/createCheckMasterCommand';

// npm runs a script in the repository's root; INIT_CWD is the user's directory.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

createCheckMasterCommand(workingDirectory, console.log).parse();
