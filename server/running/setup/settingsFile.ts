// The service's settings, in the form that systemd's EnvironmentFile reads.
export const SETTINGS_FILE = '/etc/cable-manager.env';

export type Variables = Record<string, string>;

const ASSIGNMENT = /^\s*(\w+)\s*=\s*(.*?)\s*$/;

function unquoted(value: string): string {
  if (/^'.*'$/.test(value)) {
    return value.slice(1, -1);
  }
  return /^".*"$/.test(value) ? value.slice(1, -1).replace(/\\(["\\$`])/g, '$1') : value;
}

function lineFor(name: string, value: string): string {
  return `${name}=${/^[\w@:/.,+-]*$/.test(value) ? value : `"${value.replace(/["\\$`]/g, '\\$&')}"`}`;
}

export function variablesIn(text: string): Variables {
  const variables: Variables = {};
  for (const line of text.split('\n')) {
    const [, name, value = ''] = ASSIGNMENT.exec(line) ?? [];
    if (name) {
      variables[name] = unquoted(value);
    }
  }
  return variables;
}

/** Sets these variables, and keeps every other line as it is. */
export function withVariables(text: string, wanted: Variables): string {
  const present = variablesIn(text);
  const changed = Object.entries(wanted).filter(([name, value]) => present[name] !== value);
  if (changed.length === 0) {
    return text;
  }
  const kept = text
    .trimEnd()
    .split('\n')
    .filter(line => !changed.some(([name]) => name === ASSIGNMENT.exec(line)?.[1]));
  return [...kept, ...changed.map(([name, value]) => lineFor(name, value)), ''].join('\n');
}
