// The daily limit on what a company stores. `server/schema/allowance.sql` does the counting.
import type { Route } from '@timesheet/domain/api/route';
import { pausedRoutes } from '@timesheet/domain/backups/contract';
import { companyRoutes, memberRoutes } from '@timesheet/domain/members/contract';
import type { Caller } from '../db/as-member';
import { Refusal } from '../refusal';

export const defaultDailyWriteMb = 1000;

const megabyte = 1024 * 1024;
/** For the stored answers of the writes that go on past the allowance. */
const reserve = 32 * megabyte;

/** Signing in and out, deciding who may, and leaving. None adds to the books, however often it is sent. */
const ofAccess: Route[] = [memberRoutes.update, memberRoutes.newCode, pausedRoutes.letIn, companyRoutes.remove];
const isAlwaysAllowed = (route: Route): boolean => route.path.startsWith('/auth/') || ofAccess.includes(route);

export class Allowance {
  private readonly bytes: number;

  constructor(megabytes: number) {
    this.bytes = megabytes * megabyte;
  }

  /** The write that crosses the limit stands. Rolling it back would cost the same work and disk, and could be repeated. */
  require({ bytes_today = 0 }: Caller, route: Route): void {
    if (bytes_today >= this.bytes && !isAlwaysAllowed(route)) throw new Refusal('daily_limit');
  }

  hasRoomForAnswer({ bytes_today = 0 }: Caller): boolean {
    return bytes_today < this.bytes + reserve;
  }
}
