export { ProfileSetupScreen as default } from "@/components/auth/profile-setup-screen";
