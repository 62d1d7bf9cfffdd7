import { ScheduleScreen } from "@/components/therapy/schedule/schedule-screen";

export default function ScheduleTab() {
  return <ScheduleScreen />;
}
