import {Refusal} from '../../errors/refusal';

export interface BatchOptions<Item, Answer> {
  /** Batches under way at once. */
  lanes: number;
  batchSize: number;
  /** Past this many waiting items, new ones are refused. */
  queueSize: number;
  /** Items that share a key are never under way together, and keep their order. */
  keysOf(item: Item): string[];
  /** One answer, or one error, for each item. */
  run(items: Item[]): Promise<(Answer | Error)[]>;
}

interface Waiting<Item, Answer> {
  item: Item;
  keys: string[];
  resolve(answer: Answer): void;
  reject(error: unknown): void;
}

/** Items that arrive together share one `run`. There is no timer: a lone item starts at once, and batches grow only with the load. */
export const createBatcher = <Item, Answer>({
  lanes,
  batchSize,
  queueSize,
  keysOf,
  run,
}: BatchOptions<Item, Answer>): ((item: Item) => Promise<Answer>) => {
  let queue: Waiting<Item, Answer>[] = [];
  let freeLanes = lanes;
  const heldKeys = new Set<string>();

  const takeBatch = (): Waiting<Item, Answer>[] => {
    const batch: Waiting<Item, Answer>[] = [];
    queue = queue.filter(waiting => {
      if (batch.length === batchSize || waiting.keys.some(key => heldKeys.has(key))) return true;
      waiting.keys.forEach(key => heldKeys.add(key));
      batch.push(waiting);
      return false;
    });
    return batch;
  };

  const drain = async (): Promise<void> => {
    for (let batch = takeBatch(); batch.length > 0; batch = takeBatch()) {
      const answers = await run(batch.map(({item}) => item)).catch((error: Error) => batch.map(() => error));
      batch.forEach(({keys, resolve, reject}, index) => {
        keys.forEach(key => heldKeys.delete(key));
        const answer = answers[index] as Answer | Error;
        if (answer instanceof Error) reject(answer);
        else resolve(answer);
      });
    }
    freeLanes++;
  };

  return item =>
    new Promise((resolve, reject) => {
      if (queue.length >= queueSize) throw new Refusal(503, 'busy', 'Too many scans are waiting. Try again.', 1);
      queue.push({item, keys: keysOf(item), resolve, reject});
      if (freeLanes === 0) return;
      freeLanes--;
      // Lets the other requests that this turn of the event loop has read join the batch.
      setImmediate(() => void drain());
    });
};
