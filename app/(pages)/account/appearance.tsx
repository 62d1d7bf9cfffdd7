export { AppearanceScreen as default } from "@/components/profile/appearance-screen";
