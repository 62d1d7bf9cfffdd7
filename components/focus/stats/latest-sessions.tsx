import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { RowText } from "@/components/ui/row-text";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useCourseLabel } from "@/hooks/focus/use-course-label";
import { useFormat } from "@/hooks/use-format";
import type { FocusSession } from "@/lib/focus/history";
import { listLatestSessions } from "@/lib/focus/statistics";

const MAX_SESSION_COUNT = 10;

function SessionCard({
  session: { courseId, endedAt, durationSec, completed },
}: Readonly<{ session: FocusSession }>): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const { title, color } = useCourseLabel(courseId);

  return (
    <Card padded={false} edgeColor={color} className="px-4 py-2.5">
      <View accessible className="flex-row items-center gap-3">
        <RowText
          weight="semibold"
          label={title}
          description={format.dateTime(endedAt)}
        />
        <View>
          <Text weight="semibold" align="end">
            {format.duration(durationSec)}
          </Text>
          <Text
            variant="caption"
            tone={completed ? "success" : "muted"}
            align="end"
          >
            {t(completed ? "stats.completed" : "stats.endedEarly")}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function LatestSessions({
  sessions,
}: Readonly<{ sessions: FocusSession[] }>): ReactNode {
  const { t } = useTranslation("focus");

  return (
    <View className="gap-2 pt-2">
      <SectionHeader title={t("stats.latestSessions")} />
      {listLatestSessions(sessions, MAX_SESSION_COUNT).map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
    </View>
  );
}
