import { requireDatabaseServer } from '../../dev/database';
import { exitWith } from '../../server/src/startup-error';

export function setup() {
  return requireDatabaseServer().catch(exitWith);
}
