import {Command} from 'commander';
import {version} from '../../package.json';
import {addBackupCommands} from './commands/backup';
import {addModerationCommands} from './commands/moderation';
import {addPlanCommands} from './commands/plan';
import {addServeCommand} from './commands/serve';
import {OperatorError, SETTINGS_HELP} from './platform/settings';

const program = new Command('group-fitness')
  .description('The Group Fitness server.')
  .version(version)
  .addHelpText('afterAll', SETTINGS_HELP)
  .showHelpAfterError();
addServeCommand(program);
addPlanCommands(program);
addBackupCommands(program);
addModerationCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
