export { LanguageScreen as default } from "@/components/auth/language-screen";
