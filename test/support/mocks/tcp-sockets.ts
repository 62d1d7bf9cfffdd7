// The native module of react-native-tcp-socket on Node's sockets. Like Android's, it throws for an id that has been closed.
import {
  type AddressInfo,
  createServer,
  type Server,
  type Socket,
} from "node:net";

import { DeviceEventEmitter } from "react-native";

const servers = new Map<number, Server>();
const sockets = new Map<number, Socket>();
let nextSocketId = 5000;

function acceptSocket(serverId: number, socket: Socket) {
  const id = nextSocketId++;
  sockets.set(id, socket);
  DeviceEventEmitter.emit("connection", {
    id: serverId,
    info: { id, connection: {} },
  });
  socket.on("data", (data) =>
    DeviceEventEmitter.emit("data", { id, data: data.toString("base64") }),
  );
  for (const event of ["end", "error", "close"])
    socket.on(event, () => DeviceEventEmitter.emit(event, { id }));
}

function closeSocket(id: number) {
  sockets.get(id)?.destroySoon();
  sockets.delete(id);
}

export const tcpSockets = {
  addListener() {},
  removeListeners() {},
  listen(id: number, options: { host: string; port: number }) {
    const server = createServer((socket) => acceptSocket(id, socket));
    servers.set(id, server);
    server.listen(options, () => {
      const { address, port } = server.address() as AddressInfo;
      const connection = { localAddress: address, localPort: port };
      DeviceEventEmitter.emit("listening", { id, connection });
    });
  },
  write(id: number, base64: string, msgId: number) {
    sockets
      .get(id)!
      .write(base64, "base64", () =>
        DeviceEventEmitter.emit("written", { id, msgId }),
      );
  },
  end: closeSocket,
  destroy: closeSocket,
  close(id: number) {
    servers.get(id)!.close();
    servers.delete(id);
  },
};
