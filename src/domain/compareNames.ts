const collator = new Intl.Collator(undefined, { numeric: true });

/** Sorts as people expect: "Cage 2" comes before "Cage 10". */
export function compareNames(left: string, right: string): number {
  return collator.compare(left, right);
}
