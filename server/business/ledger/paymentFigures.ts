import { sql } from 'kysely';

/** Who typed in `payments as p`, whose collector is `users as u`. */
export const recordedBy = sql<string>`coalesce(p.recorded_by_name, u.name)`;
