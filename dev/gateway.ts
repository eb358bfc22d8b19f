import { environment } from '../server/src/settings';
import { exitWith } from '../server/src/startup-errors';
import { runGateway } from './gateway/run';

runGateway(process.argv.slice(2), environment(), console.log).catch(exitWith);
