export { FocusScreen as default } from "@/components/focus/focus-screen";
