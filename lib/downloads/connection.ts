const MAX_REQUEST_HEAD_LENGTH = 8192;

type Encoding = "latin1" | "base64";

/** What the sockets of react-native-tcp-socket and of Node have in common. */
export interface TcpSocket {
  setEncoding(encoding: Encoding): unknown;
  on(event: "data", listener: (data: unknown) => void): unknown;
  on(event: "end" | "error" | "close", listener: () => void): unknown;
  write(data: string, encoding: Encoding, callback: () => void): unknown;
  end(): unknown;
  destroy(): unknown;
}

export interface Connection {
  isOpen(): boolean;
  /** Resolves with null if the connection closes before a whole head arrives. */
  readRequestHead(): Promise<string | null>;
  /** Resolves when the system has taken the data or the connection has closed. */
  write(data: string, encoding: Encoding): Promise<void>;
  /** Closes after the written data has been sent. */
  end(): void;
  destroy(): void;
}

/** Android throws on a write after the end, and iOS never completes a write after a disconnect. */
export function wrapSocket(socket: TcpSocket): Connection {
  let isOpen = true;
  let cancelWait: (() => void) | undefined;

  function markClosed(): void {
    isOpen = false;
    cancelWait?.();
  }

  function close(method: "end" | "destroy"): void {
    if (!isOpen) return;
    markClosed();
    socket[method]();
  }

  socket.setEncoding("latin1");
  // A player drops its connection at every seek, so none of these is a fault.
  socket.on("end", () => close("destroy"));
  socket.on("error", markClosed);
  socket.on("close", markClosed);

  return {
    isOpen: () => isOpen,
    readRequestHead: () =>
      new Promise((resolve) => {
        let text = "";
        cancelWait = () => resolve(null);
        socket.on("data", (data) => {
          text += data;
          if (text.length > MAX_REQUEST_HEAD_LENGTH) close("destroy");
          else if (text.includes("\r\n\r\n")) resolve(text);
        });
      }),
    write: (data, encoding) =>
      new Promise((resolve) => {
        if (!isOpen) return resolve();
        cancelWait = resolve;
        socket.write(data, encoding, () => resolve());
      }),
    end: () => close("end"),
    destroy: () => close("destroy"),
  };
}
