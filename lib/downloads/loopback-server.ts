import type { ImportKey } from "@/lib/device/decryption";
import type { DownloadFiles } from "@/lib/device/download-files";
import type {
  DownloadPlayback,
  PlaybackRequest,
  PlaybackUrl,
} from "@/lib/device/download-playback";

import { type Connection, type TcpSocket, wrapSocket } from "./connection";
import { type EncryptedFile, openEncryptedFile } from "./encrypted-file";
import {
  formatResponseHead,
  parseRange,
  parseRequestHead,
  type RequestHead,
} from "./http";

const LOOPBACK_HOST = "127.0.0.1";

/** What the servers of react-native-tcp-socket and of Node have in common. */
interface TcpServer {
  listening: boolean;
  listen(
    options: { host: string; port: number },
    callback: () => void,
  ): unknown;
  on(event: "error", listener: (error: Error) => void): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
}

interface LoopbackDependencies extends Pick<DownloadFiles, "openReader"> {
  createServer(onConnection: (socket: TcpSocket) => void): TcpServer;
  /** Must be unguessable: other apps on the device can reach the port. */
  createToken(): string;
  importKey: ImportKey;
}

function listenOnFreePort(server: TcpServer): Promise<number> {
  return new Promise((resolve, reject) => {
    server.on("error", reject);
    server.listen({ host: LOOPBACK_HOST, port: 0 }, () =>
      resolve((server.address() as { port: number }).port),
    );
  });
}

async function sendFile(
  connection: Connection,
  request: RequestHead,
  file: EncryptedFile,
): Promise<void> {
  const size = file.plaintextSize;
  const range = parseRange(request.range ?? "bytes=0-", size);
  if (!range) {
    const headers = { "Content-Range": `bytes */${size}` };
    return connection.write(formatResponseHead(416, headers), "latin1");
  }

  const { start, end } = range;
  const head = formatResponseHead(request.range ? 206 : 200, {
    "Accept-Ranges": "bytes",
    "Content-Type": "video/mp4",
    "Content-Length": end - start,
    ...(request.range && {
      "Content-Range": `bytes ${start}-${end - 1}/${size}`,
    }),
  });
  if (request.method === "HEAD") return connection.write(head, "latin1");

  // A player requests a body that ends early again, and stops only at an error status.
  let segment = await file.readSegment(start, end).catch(async (error) => {
    await connection.write(formatResponseHead(500), "latin1");
    throw error;
  });
  await connection.write(head, "latin1");
  await connection.write(segment.base64, "base64");
  while (segment.end < end && connection.isOpen()) {
    segment = await file.readSegment(segment.end, end);
    await connection.write(segment.base64, "base64");
  }
}

/** Serves each opened file from an HTTP server of its own, holding one chunk per connection. */
export function createLoopbackPlayback({
  createServer,
  createToken,
  importKey,
  openReader,
}: LoopbackDependencies): DownloadPlayback {
  async function open({
    path,
    key: base64Key,
    onError,
  }: PlaybackRequest): Promise<PlaybackUrl> {
    const key = await importKey(base64Key);
    const urlPath = `/${createToken()}.mp4`;
    const connections = new Set<Connection>();
    let isClosed = false;

    async function withFile(
      task: (file: EncryptedFile) => Promise<unknown>,
    ): Promise<void> {
      const reader = await openReader(path);
      try {
        await task(await openEncryptedFile(reader, key));
      } finally {
        reader.close();
      }
    }

    async function sendResponse(connection: Connection): Promise<void> {
      const text = await connection.readRequestHead();
      if (text === null) return;
      const request = parseRequestHead(text);
      if (request.path !== urlPath)
        return connection.write(formatResponseHead(404), "latin1");
      if (request.method !== "GET" && request.method !== "HEAD")
        return connection.write(formatResponseHead(405), "latin1");
      await withFile((file) => sendFile(connection, request, file));
    }

    async function handleSocket(socket: TcpSocket): Promise<void> {
      const connection = wrapSocket(socket);
      if (isClosed) return connection.destroy();
      connections.add(connection);
      await sendResponse(connection).catch(onError);
      connections.delete(connection);
      connection.end();
    }

    // The first chunk authenticates the key and the header.
    await withFile((file) => file.readSegment(0, file.plaintextSize));
    const server = createServer(handleSocket);
    const port = await listenOnFreePort(server);

    return {
      url: `http://${LOOPBACK_HOST}:${port}${urlPath}`,
      close() {
        isClosed = true;
        for (const connection of connections) connection.destroy();
        // The library closes the server after an error, and Android throws on a second close.
        if (server.listening) server.close();
      },
    };
  }

  return { open };
}
