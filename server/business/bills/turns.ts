import { companyQueues } from '../../plumbing/db/companyLock';

/**
 * Lines up a company's runs and cancellations, so that a second tap reports "0 new" and waiting
 * holds no connection. Correctness rests on the company's lock, not on this.
 */
export const inTurn = companyQueues();
