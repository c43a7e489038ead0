import type { Option } from '../../components/Choices';
import type { Agent } from '../../lib/domain/types/records';

export function namedOptions(records: readonly { id: string; name: string }[] = []): Option[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

/** The agents who can be given work. One who already has it stays listed, so that the field shows them. */
export function agentOptions(agents: readonly Agent[] = [], currentId?: string): Option[] {
  return namedOptions(agents.filter(({ id, active }) => active || id === currentId));
}

/** Where there is nothing to choose between, the form chooses. */
export function onlyChoice(options: readonly Option[]): string {
  return options.length === 1 ? (options[0]?.value ?? '') : '';
}
