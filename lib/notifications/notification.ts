import type { Schemas } from "@/lib/api/types";

export type ServerNotification = Schemas["NotificationItem"];
export type NotificationKind = ServerNotification["kind"];
