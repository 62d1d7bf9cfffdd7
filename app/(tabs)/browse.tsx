export { BrowseScreen as default } from "@/components/catalogue/browse-screen";
