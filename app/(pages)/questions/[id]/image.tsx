export { ImageScreen as default } from "@/components/questions/image-screen";
