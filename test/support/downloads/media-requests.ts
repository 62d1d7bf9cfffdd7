type PartHandler = (
  send: () => Promise<Response>,
  part: { start: number; signal: AbortSignal },
) => Promise<Response>;

/** Records the Range requests for encrypted files, and lets a test answer them. Call it after the launch. */
export function interceptParts() {
  const nextFetch = globalThis.fetch;
  const parts = {
    /** The first offset of each request. */
    starts: [] as number[],
    handler: null as PartHandler | null,
    /** From `offset` on, requests hang until they are aborted. Resolves at the first of them. */
    stallFrom(offset: number) {
      return new Promise<number>((resolve) => {
        parts.handler = (send, { start, signal }) => {
          if (start < offset) return send();
          resolve(start);
          return new Promise((_, reject) =>
            signal.addEventListener("abort", () => reject(signal.reason)),
          );
        };
      });
    },
    /** Ends each response at `sizeBytes`, without an error. */
    shortenFile(sizeBytes: number) {
      parts.handler = async (send, { start }) => {
        const response = await send();
        const body = await response.arrayBuffer();
        return new Response(body.slice(0, sizeBytes - start), response);
      };
    },
    /** Serves requests normally and forgets the earlier ones. */
    reset() {
      parts.handler = null;
      parts.starts = [];
    },
  };

  globalThis.fetch = (input, init) => {
    const send = () => nextFetch(input, init);
    const range = new Headers(init?.headers).get("Range");
    if (!range) return send();
    const start = Number.parseInt(range.replace("bytes=", ""));
    parts.starts.push(start);
    const signal = init?.signal as AbortSignal;
    return parts.handler?.(send, { start, signal }) ?? send();
  };
  return parts;
}
