import type { Instant } from '../../src/lib/domain/calendar';

/** Who is asking, as their token says. Every query of company data takes one. */
export interface Scope {
  companyKey: number;
  companyId: string;
  timeZone: string;
  userKey: number;
  userName: string;
  userSince: Instant;
  /** Null for the administrator, who sees the whole company. */
  agentKey: number | null;
}
