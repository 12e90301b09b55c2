/** A rule's outcome: nothing if it holds, and otherwise what is wrong. */
export function unless(holds: boolean, fault: string): string[] {
  return holds ? [] : [fault];
}

export function about(id: string, faults: readonly string[]): string[] {
  return faults.map((fault) => `${id}: ${fault}`);
}

/** The values that more than one owner has. */
export function shared(
  what: string,
  owned: readonly (readonly [owner: string, value: string])[],
): string[] {
  return [...Map.groupBy(owned, ([, value]) => value)].flatMap(([value, claims]) => {
    const owners = [...new Set(claims.map(([owner]) => owner))];
    return unless(owners.length === 1, `${owners.join(' and ')} share ${what} (${value})`);
  });
}
