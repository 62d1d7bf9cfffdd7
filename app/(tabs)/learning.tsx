export { LearningScreen as default } from "@/components/learning/learning-screen";
