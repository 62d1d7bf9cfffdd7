import type { IconName } from "@/components/ui/icon";
import type { TileColor } from "@/constants/theme";
import type { NotificationKind } from "@/lib/notifications/notification";

interface KindStyle {
  icon: IconName;
  color: TileColor;
}

const KIND_STYLES: Record<NotificationKind, KindStyle> = {
  reply: { icon: "chatbubble-ellipses", color: "blue" },
  new_question: { icon: "help-circle", color: "purple" },
  new_lecture: { icon: "play", color: "green" },
  booking_change: { icon: "calendar", color: "teal" },
  booking_reminder: { icon: "alarm", color: "orange" },
};

/** A newer server can send a kind that this release does not know. */
export function getKindStyle(kind: NotificationKind): KindStyle {
  return KIND_STYLES[kind] ?? { icon: "notifications", color: "red" };
}
