/** The parts that are given, on one line: "Plumbing · Leak repair". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
