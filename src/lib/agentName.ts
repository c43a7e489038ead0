import { fold } from './domain/search';
import type { Agent } from './domain/types/records';

/** With the username, where another agent has the same name. */
export function agentName({ id, name, username }: Agent, agents: readonly Agent[]): string {
  const isShared = agents.some(other => other.id !== id && fold(other.name) === fold(name));
  return isShared ? `${name} (${username})` : name;
}
