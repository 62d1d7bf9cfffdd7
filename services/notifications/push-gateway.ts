import { getUpdatesChannel } from "@/lib/notifications/channel";
import type { ServerNotification } from "@/lib/notifications/notification";
import type { AccountContext } from "@/services/account/context";
import { getCurrentLocalization } from "@/services/current-localization";

/** The app's side of the server's interface of the same name. */
export interface PushGateway {
  /** Stores `token` with this device's sign-in, until the device is revoked. */
  register(token: string): Promise<void>;
  /** Alerts `userId` on this device, unless another account is signed in. */
  send(
    userId: string,
    title: string,
    body: string,
    target: Pick<ServerNotification, "id" | "link">,
  ): Promise<void>;
}

/** Needs no vendor: it raises a local notification for what the app has fetched. */
export function createLocalPushGateway(context: AccountContext): PushGateway {
  const { adapters, api } = context;

  return {
    async register(token) {
      await api.PUT("/me/push-token", { body: { token } });
    },
    async send(userId, title, body, target) {
      if (userId !== context.userId) return;
      const channel = getUpdatesChannel(getCurrentLocalization(context));
      await adapters.localNotifications.present({
        ...target,
        title,
        body,
        channel,
      });
    },
  };
}
