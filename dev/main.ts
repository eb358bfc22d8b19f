import { exitWith } from '../server/src/startup-errors';
import { developmentDatabaseUrl } from './databases';
import { startDevServer } from './dev-server';

startDevServer(developmentDatabaseUrl()).catch(exitWith);
