import { readData } from "@/lib/api/client";
import { reportUnexpectedError } from "@/services/background-errors";
import type { Services } from "@/services/create-services";

/** True when the device has an authenticator and the server has a relying party. */
export async function checkPasskeyAvailability({
  adapters,
  api,
}: Services): Promise<boolean> {
  if (!(await adapters.passkeys.isSupported())) return false;
  return (await readData(api.GET("/auth/passkey/availability"))).isAvailable;
}

/** Stays signed out when the user cancels the system's prompt. */
export async function signInWithPasskey({
  adapters,
  api,
  session,
}: Services): Promise<void> {
  const options = await readData(
    api.POST("/auth/passkey/authentication-options"),
  );
  const credential = await adapters.passkeys.get(options);
  if (!credential) return;
  const body = { credential, deviceName: adapters.deviceInfo.getName() };
  await session.signIn(
    await readData(api.POST("/auth/passkey/verify", { body })),
  );
}

/** Call after a code sign-in. An account that has a passkey gets no offer. Never rejects. */
export async function queuePasskeyOffer(services: Services): Promise<void> {
  const { account } = services.session.store.getState();
  try {
    if (!account || !(await checkPasskeyAvailability(services))) return;
    const { items } = await readData(account.api.GET("/me/passkeys"));
    account.passkeys.offer.setState({ isPending: items.length === 0 });
  } catch (error) {
    reportUnexpectedError(services.adapters.errorReporter, error);
  }
}
