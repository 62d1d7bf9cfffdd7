import { EventEmitter } from "node:events";

import { wrapSocket } from "@/lib/downloads/connection";

/** Never completes a write, like a socket on iOS after a disconnect. */
function createSocket() {
  return Object.assign(new EventEmitter(), {
    setEncoding: jest.fn(),
    write: jest.fn(),
    end: jest.fn(),
    destroy: jest.fn(),
  });
}

describe.each(["end", "error", "close"])("after the %s event", (event) => {
  it("resolves a write that the socket never completes", async () => {
    const socket = createSocket();
    const write = wrapSocket(socket).write("AAAA", "base64");
    socket.emit(event);
    await expect(write).resolves.toBeUndefined();
  });

  it("makes no further write, which would throw on Android", async () => {
    const socket = createSocket();
    const connection = wrapSocket(socket);
    socket.emit(event);
    await connection.write("AAAA", "base64");
    expect(socket.write).not.toHaveBeenCalled();
  });
});
