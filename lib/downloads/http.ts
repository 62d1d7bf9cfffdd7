// The part of HTTP/1.1 that a video player needs from the loopback server.

export interface RequestHead {
  method: string;
  path: string;
  range?: string;
}

export interface ByteRange {
  start: number;
  /** Exclusive. */
  end: number;
}

const REASON_PHRASES = {
  200: "OK",
  206: "Partial Content",
  404: "Not Found",
  405: "Method Not Allowed",
  416: "Range Not Satisfiable",
  500: "Internal Server Error",
};

export function parseRequestHead(text: string): RequestHead {
  const [method, path] = text.split(" ", 2);
  return { method, path, range: /^range:(.*)$/im.exec(text)?.[1].trim() };
}

/** Null when `header` is not one range that overlaps a file of `size` bytes. */
export function parseRange(header: string, size: number): ByteRange | null {
  const match = /^bytes=(?:(\d+)-(\d*)|-(\d+))$/.exec(header);
  if (!match) return null;
  const [, first, last, suffixLength] = match;
  const start = first
    ? Number(first)
    : Math.max(size - Number(suffixLength), 0);
  const end = last ? Math.min(Number(last) + 1, size) : size;
  return start < end ? { start, end } : null;
}

export function formatResponseHead(
  status: keyof typeof REASON_PHRASES,
  headers: Record<string, string | number> = {},
): string {
  const lines = Object.entries({
    "Cache-Control": "no-store",
    Connection: "close",
    "Content-Length": 0,
    ...headers,
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  return `HTTP/1.1 ${status} ${REASON_PHRASES[status]}\r\n${lines.join("")}\r\n`;
}
