// The part of expo-file-system that downloads use, on a real directory.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

export const Paths = { document: "", availableDiskSpace: 32 * 1024 ** 3 };

export const FileMode = { ReadOnly: "r", ReadWrite: "r+" };

class Entry {
  protected readonly path: string;

  constructor(...segments: string[]) {
    this.path = path.join(...segments);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get name() {
    return path.basename(this.path);
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ intermediates = false } = {}) {
    if (intermediates)
      fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, "", { flag: "wx" });
  }

  delete() {
    fs.unlinkSync(this.path);
  }

  async digest(algorithm: string) {
    return createHash(algorithm)
      .update(fs.readFileSync(this.path))
      .digest("hex");
  }

  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      size: this.size,
      async readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        return bytes.subarray(0, count);
      },
      async writeBytes(bytes: Uint8Array) {
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this.path, name));
  }
}
