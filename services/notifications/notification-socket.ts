import type { CancelTimer } from "@/lib/device/clock";
import type { Unsubscribe } from "@/lib/device/subscription";
import type { ServerNotification } from "@/lib/notifications/notification";
import type { AccountContext } from "@/services/account/context";
import { reportUnexpectedError } from "@/services/background-errors";

interface SocketHandlers {
  /** Notifications from before this call do not arrive on the socket. */
  onReady(): void;
  onNotification(notification: ServerNotification): void;
}

type SocketMessage =
  | { type: "ready" }
  | { type: "notification"; notification: ServerNotification };

const UNAUTHORIZED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The jitter spreads the reconnections that follow a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = MIN_RETRY_DELAY_MS * 2 ** failureCount;
  return Math.min(delayMs, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Keeps a socket open while the app is online and in the foreground. */
export function connectNotificationSocket(
  { adapters, tokens }: AccountContext,
  { onReady, onNotification }: SocketHandlers,
): Unsubscribe {
  const { apiBaseUrl, appState, clock, errorReporter, network } = adapters;
  const url = `${apiBaseUrl.replace(/^http/, "ws")}/notifications/socket`;
  let socket: WebSocket | undefined;
  let cancelTimer: CancelTimer | undefined;
  let failureCount = 0;

  function disconnect(): void {
    cancelTimer?.();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleRetry(): void {
    disconnect();
    cancelTimer = clock.startTimer(connect, getRetryDelayMs(failureCount++));
  }

  function handleMessage(message: SocketMessage): void {
    if (message.type === "notification") onNotification(message.notification);
    if (message.type !== "ready") return;
    cancelTimer?.();
    failureCount = 0;
    onReady();
  }

  function connect(): void {
    disconnect();
    if (!network.getStatus().isOnline || !appState.isActive()) return;

    const accessToken = tokens.getAccessToken();
    socket = new WebSocket(url);
    cancelTimer = clock.startTimer(scheduleRetry, READY_TIMEOUT_MS);
    socket.onopen = () => socket?.send(JSON.stringify({ accessToken }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => {
      scheduleRetry();
      if (code !== UNAUTHORIZED_CLOSE_CODE) return;
      // For a revoked device the refresh is refused, which ends the session.
      tokens
        .refreshAccessToken(accessToken)
        .catch((error) => reportUnexpectedError(errorReporter, error));
    };
  }

  // A suspension or a change of network can kill a socket without a close event.
  const subscriptions = [
    network.subscribe(connect),
    appState.subscribe((isActive) => isActive && connect()),
  ];
  connect();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    disconnect();
  };
}
