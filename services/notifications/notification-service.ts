import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import type { Unsubscribe } from "@/lib/device/subscription";
import type { ServerNotification } from "@/lib/notifications/notification";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import { reportUnexpectedError } from "@/services/background-errors";
import { QUESTIONS_KEY } from "@/services/questions/queries";
import { coalesceCalls } from "@/services/sync/coalesce-calls";
import { createDeliveryStore } from "@/store/notifications/delivery";

import { connectNotificationSocket } from "./notification-socket";
import { createLocalPushGateway } from "./push-gateway";
import { NOTIFICATIONS_KEY } from "./queries";

type Listener = (notification: ServerNotification) => void;

export interface NotificationService extends AccountService {
  /** Raises the alerts that the socket did not deliver. */
  poll(): Promise<void>;
  /** An empty selection marks every notification. */
  markRead(selection: Schemas["ReadRequest"]): Promise<void>;
  /** Lets a feature refresh the data that a notification is about. */
  subscribe(listener: Listener): Unsubscribe;
}

// Well above the 20 alerts that one poll can return.
const MAX_ALERTED_ID_COUNT = 200;

export function createNotificationService(
  context: AccountContext,
): NotificationService {
  const { adapters, api, queryClient, userId } = context;
  const store = createDeliveryStore(context.storage);
  const gateway = createLocalPushGateway(context);
  const listeners = new Set<Listener>();
  let disconnectSocket: Unsubscribe | undefined;
  let isRegistered = false;
  let isStopped = false;

  const reportError = (error: unknown): void =>
    reportUnexpectedError(adapters.errorReporter, error);

  const refreshQueries = coalesceCalls(async () => {
    if (isStopped) return;
    await Promise.all(
      [NOTIFICATIONS_KEY, QUESTIONS_KEY].map((key) =>
        queryClient.invalidateQueries({ queryKey: [key] }),
      ),
    );
  });

  async function handleNotification(
    notification: ServerNotification,
  ): Promise<void> {
    const { id, title, body, link, isRead, isSilent } = notification;
    const { alertedIds } = store.getState();
    // A response can arrive after sign-out, when the device is someone else's.
    if (isStopped || alertedIds.includes(id)) return;
    void refreshQueries();
    for (const listener of listeners) listener(notification);
    if (isRead || isSilent) return;

    // Stored before any await, because the socket and a poll can deliver one id together.
    store.setState({
      alertedIds: [...alertedIds, id].slice(-MAX_ALERTED_ID_COUNT),
    });
    await gateway.send(userId, title, body, { id, link });
  }

  const poll = coalesceCalls(async () => {
    const { items } = await readData(api.GET("/notifications/alerts"));
    for (const notification of items) await handleNotification(notification);
  });

  /** Without a vendor, the token is a random id of this sign-in. */
  async function registerDevice(): Promise<void> {
    if (isRegistered) return;
    const pushToken = store.getState().pushToken ?? adapters.random.createId();
    store.setState({ pushToken });
    await gateway.register(pushToken);
    isRegistered = true;
  }

  return {
    poll,
    async markRead(selection) {
      await api.POST("/notifications/read", { body: selection });
      await queryClient.invalidateQueries({ queryKey: [NOTIFICATIONS_KEY] });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      adapters.backgroundTask.register().catch(reportError);
      disconnectSocket = connectNotificationSocket(context, {
        onReady() {
          poll().catch(reportError);
          // A poll omits silent notifications, which also change what screens show.
          void refreshQueries();
        },
        onNotification: (item) =>
          void handleNotification(item).catch(reportError),
      });
    },
    async sync() {
      await Promise.all([poll(), registerDevice()]);
    },
    stop() {
      isStopped = true;
      disconnectSocket?.();
    },
    wipe: () => adapters.backgroundTask.unregister(),
  };
}
