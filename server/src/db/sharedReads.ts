/**
 * Lets everybody who asks the same at once share one query. Nobody joins a query that is already
 * under way, which could have missed a write that they know of: they share the one after it.
 */
export function shareReads<Question, Answer>(
  read: (question: Question) => Promise<Answer>,
): (question: Question) => Promise<Answer> {
  const underWay = new Map<string, { ended: Promise<unknown>; next?: Promise<Answer> }>();

  function start(key: string, question: Question): Promise<Answer> {
    const answer = read(question);
    const end = (): void => {
      if (!underWay.get(key)?.next) underWay.delete(key);
    };
    underWay.set(key, { ended: answer.then(end, end) });
    return answer;
  }

  return (question) => {
    const key = JSON.stringify(question);
    const current = underWay.get(key);
    if (!current) return start(key, question);
    return (current.next ??= current.ended.then(() => start(key, question)));
  };
}
