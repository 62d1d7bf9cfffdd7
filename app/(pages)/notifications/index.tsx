export { NotificationListScreen as default } from "@/components/notifications/notification-list-screen";
