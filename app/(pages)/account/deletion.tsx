export { DeletionScreen as default } from "@/components/account/deletion-screen";
