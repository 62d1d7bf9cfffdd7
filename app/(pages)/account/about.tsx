export { AboutScreen as default } from "@/components/account/about-screen";
