export { SecurityScreen as default } from "@/components/account/security-screen";
