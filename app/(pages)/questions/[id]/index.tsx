export { ThreadScreen as default } from "@/components/questions/thread-screen";
