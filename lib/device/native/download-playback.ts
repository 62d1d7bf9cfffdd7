import TcpSocket from "react-native-tcp-socket";

import { createLoopbackPlayback } from "@/lib/downloads/loopback-server";

import { importNativeKey } from "./decryption";
import { nativeDownloadFiles } from "./download-files";
import { nativeRandom } from "./random";

export const nativeDownloadPlayback = createLoopbackPlayback({
  createServer: TcpSocket.createServer,
  createToken: nativeRandom.createId,
  importKey: importNativeKey,
  openReader: nativeDownloadFiles.openReader,
});
