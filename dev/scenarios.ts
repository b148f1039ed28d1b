const activeScenarios =
  new URLSearchParams(window.location.search).get('scenario')?.split(',') ?? [];

/** True when the address has `?scenario=NAME`, alone or in a list. See docs/development.md. */
export function hasScenario(name: string): boolean {
  return activeScenarios.includes(name);
}
