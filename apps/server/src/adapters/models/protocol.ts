/** What the server and a model worker say to each other. */
export type WorkerKind = 'cards' | 'faces' | 'pictures';

export interface ModelCall {
  method: string;
  args: unknown[];
}

export type ModelReply = {residentBytes: number} & ({value: unknown} | {error: unknown});
