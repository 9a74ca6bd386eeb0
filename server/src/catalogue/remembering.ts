/** Computes once for each input: a catalogue repeats a few thousand notes and brands endlessly. */
export function remembering<Input, Result>(compute: (input: Input) => Result) {
  const known = new Map<Input, { result: Result }>();
  return (input: Input): Result => {
    const entry = known.get(input) ?? { result: compute(input) };
    known.set(input, entry);
    return entry.result;
  };
}
