export { ScheduleScreen as default } from "@/components/therapy/schedule/schedule-screen";
