export { InboxScreen as default } from "@/components/questions/inbox-screen";
