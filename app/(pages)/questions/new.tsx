export { AskScreen as default } from "@/components/questions/ask-screen";
