import type { Random } from "@/lib/device/random";

// crypto.randomUUID is missing when the preview is opened over plain HTTP on the LAN.
function fillWithHexDigits(template: string): string {
  return template.replaceAll("x", () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

export const fakeRandom: Random = {
  createId: () => fillWithHexDigits("xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx"),
  createEncryptionKey: async () => fillWithHexDigits("x".repeat(32)),
};
