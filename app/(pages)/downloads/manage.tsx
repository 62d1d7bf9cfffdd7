export { ManageDownloadsScreen as default } from "@/components/downloads/manage-downloads-screen";
