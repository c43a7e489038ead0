// Conditions and figures on `subscriptions as s`, shared by every query that reaches customers.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Money } from '../../../src/lib/domain/money';
import type { Db } from '../../plumbing/db/database';
import { allOf, keyOf } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';

type Link = 'agent_key' | 'area_key' | 'package_key';

export interface CustomerChoice {
  area_id?: string;
  agent_id?: string;
  customer_id?: string;
}

export const balance = sql<Money>`(s.old_balance + s.debits - s.credits)`;

/** What a month costs the customer. */
export const price = sql<Money>`coalesce(s.own_price, (select monthly_price from packages where key = s.package_key))`;

/** The company's customers for the administrator, and their own for an agent. */
export function inScope({ companyKey, agentKey }: Scope): RawBuilder<SqlBool> {
  return agentKey === null
    ? sql`s.company_key = ${companyKey}`
    : sql`s.company_key = ${companyKey} and s.agent_key = ${agentKey}`;
}

/** The customers in scope whom the filters choose. */
export function chosen(scope: Scope, choice: CustomerChoice): RawBuilder<SqlBool> {
  return allOf([
    inScope(scope),
    choice.area_id && sql`s.area_key = ${keyOf('areas', scope, choice.area_id)}`,
    choice.agent_id && sql`s.agent_key = ${keyOf('agents', scope, choice.agent_id)}`,
    choice.customer_id && sql`s.customer_key = ${keyOf('customers', scope, choice.customer_id)}`,
  ]);
}

/** Whether an index leads to the chosen customers, who are only a part of the company's. */
export function isNarrowed(scope: Scope, choice: CustomerChoice): boolean {
  return Boolean(scope.agentKey || choice.area_id || choice.agent_id || choice.customer_id);
}

/** A subquery: how many customers in scope point to the record whose key is in `column`. */
export function customerCount(scope: Scope, link: Link, column: string): RawBuilder<number> {
  return sql`(select count(*) from subscriptions as s where ${inScope(scope)} and ${sql.ref(`s.${link}`)} = ${sql.ref(column)})`;
}

export async function hasCustomers(
  db: Db,
  scope: Scope,
  link: Link,
  key: number,
): Promise<boolean> {
  const any = await db
    .selectFrom('subscriptions as s')
    .select('s.customer_key')
    .where(inScope(scope))
    .where(`s.${link}`, '=', key)
    .limit(1)
    .executeTakeFirst();
  return any !== undefined;
}
