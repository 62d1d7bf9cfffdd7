import { setImmediate } from "node:timers/promises";

/** Matches `METHOD /path`: a string as a prefix, such as "GET /courses", or a regular expression. */
export type RequestPattern = string | RegExp;

type Outcome = "send" | "abort" | number;

interface Rule {
  pattern: RequestPattern;
  getOutcome(): Promise<Outcome>;
}

export const FAILURE_BODY = JSON.stringify({
  code: "internal_error",
  detail: "The test failed this request.",
});

/** Decides what happens to each API request of the app, in Jest and in the browser alike. */
export class RequestRules {
  /** Every request that the app attempted, as `METHOD /path?query`. */
  readonly log: string[] = [];
  isOffline = false;
  private readonly rules = new Set<Rule>();
  private readonly transfers = new Set<Promise<unknown>>();

  /** Answers matching requests with `status` until the returned function is called. */
  fail(pattern: RequestPattern, status = 500): () => void {
    return this.addRule({ pattern, getOutcome: async () => status });
  }

  /** Fails matching requests as a network error until the returned function is called. */
  abort(pattern: RequestPattern): () => void {
    return this.addRule({ pattern, getOutcome: async () => "abort" });
  }

  /** Keeps matching requests pending until the returned function is called. */
  hold(pattern: RequestPattern): () => void {
    const { promise, resolve } = Promise.withResolvers<Outcome>();
    const removeRule = this.addRule({ pattern, getOutcome: () => promise });
    return () => {
      removeRule();
      resolve("send");
    };
  }

  async getOutcome(method: string, url: string): Promise<Outcome> {
    const { pathname, search } = new URL(url);
    const request = `${method} ${pathname}${search}`;
    this.log.push(request);
    if (this.isOffline) return "abort";
    const rule = [...this.rules].findLast(({ pattern }) =>
      typeof pattern === "string"
        ? request.startsWith(pattern)
        : pattern.test(request),
    );
    return rule ? rule.getOutcome() : "send";
  }

  /** Records a request that is on its way to the server or back. */
  trackTransfer<Result>(transfer: Promise<Result>): Promise<Result> {
    this.transfers.add(transfer);
    return transfer.finally(() => this.transfers.delete(transfer));
  }

  /** Resolves when every request that was sent has ended. Held requests do not count. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.transfers);
      // Lets the app read the responses and send the requests that follow from them.
      await setImmediate();
    } while (this.transfers.size > 0);
  }

  private addRule(rule: Rule): () => void {
    this.rules.add(rule);
    return () => void this.rules.delete(rule);
  }
}
