export { QuestionListScreen as default } from "@/components/questions/question-list-screen";
