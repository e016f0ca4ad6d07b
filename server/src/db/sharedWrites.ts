/**
 * Gathers the writes that arrive while a statement is under way into the next one, so that the
 * busier the server, the fewer round trips and commits each costs. A lone write waits for nothing.
 */
export function shareWrites<Write, Result>(
  writeAll: (writes: Write[]) => Promise<Result[]>,
): (write: Write) => Promise<Result | undefined> {
  let underWay: Promise<unknown> = Promise.resolve();
  let next: { writes: Write[]; results: Promise<Result[]> } | undefined;

  function openNext(): NonNullable<typeof next> {
    const writes: Write[] = [];
    const start = (): Promise<Result[]> => {
      next = undefined;
      return writeAll(writes);
    };
    const results = underWay.then(start, start);
    underWay = results;
    return { writes, results };
  }

  return async (write) => {
    const { writes, results } = (next ??= openNext());
    const place = writes.push(write) - 1;
    return (await results)[place];
  };
}
