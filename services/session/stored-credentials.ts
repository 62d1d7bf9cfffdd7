import type { Credentials } from "@/lib/api/types";
import type { SecureStorage } from "@/lib/device/secure-storage";

export async function readCredentials(
  secureStorage: SecureStorage,
): Promise<Credentials | null> {
  return JSON.parse((await secureStorage.getItem("session")) ?? "null");
}

export function writeCredentials(
  secureStorage: SecureStorage,
  credentials: Credentials,
): Promise<void> {
  return secureStorage.setItem("session", JSON.stringify(credentials));
}

export function removeCredentials(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem("session");
}
