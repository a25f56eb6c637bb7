import { pausedEndpoints } from './backups/paused-members';
import { backupEndpoints } from './backups/routes';
import { payCheckEndpoints } from './cash/pay-checks';
import { cashEndpoints } from './cash/routes';
import { slipEndpoints } from './cash/slips';
import { costEndpoints } from './costs/routes';
import { givenEndpoints } from './given/routes';
import { historyEndpoints } from './history/routes';
import { homeEndpoints } from './home/routes';
import type { Endpoint } from './http/endpoint';
import { healthEndpoint } from './http/health';
import { findWriteEndpoint } from './http/idempotency';
import { authEndpoints } from './members/auth-routes';
import { memberEndpoints } from './members/routes';
import { noteEndpoints } from './notes/routes';
import { revisionEndpoints } from './revision/routes';
import { staffEndpoints } from './staff/routes';
import { statementEndpoints } from './statements/routes';
import { takenEndpoints } from './taken/routes';
import { timesheetEndpoints } from './timesheet/routes';

export const endpoints: Endpoint[] = [
  healthEndpoint,
  ...authEndpoints,
  findWriteEndpoint,
  ...memberEndpoints,
  ...revisionEndpoints,
  ...homeEndpoints,
  ...staffEndpoints,
  ...timesheetEndpoints,
  ...cashEndpoints,
  ...payCheckEndpoints,
  ...slipEndpoints,
  ...givenEndpoints,
  ...takenEndpoints,
  ...costEndpoints,
  ...noteEndpoints,
  ...statementEndpoints,
  ...historyEndpoints,
  ...backupEndpoints,
  ...pausedEndpoints,
];
