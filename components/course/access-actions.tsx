import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { OfflineReason } from "@/components/ui/offline-reason";
import { Text } from "@/components/ui/text";
import { useNextLecture } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";
import { useIsOffline } from "@/hooks/use-is-offline";
import { type Course, hasCourseAccess } from "@/lib/catalogue/course";
import { getLectureRoute } from "@/lib/catalogue/routes";

import { BuyButton } from "./buy-button";
import { EnrolButton } from "./enrol-button";

interface AccessActionsProps {
  course: Course;
  onBuy: () => void;
}

function ContinueButton({ course }: Readonly<{ course: Course }>): ReactNode {
  const { t } = useTranslation(["catalogue", "common"]);
  const router = useRouter();
  const nextLecture = useNextLecture(course);

  return (
    <Button
      icon={nextLecture ? "play" : "refresh"}
      label={t(nextLecture ? "common:actions.continue" : "course.watchAgain")}
      onPress={() =>
        router.push(getLectureRoute(nextLecture ?? course.lectures[0]))
      }
    />
  );
}

/** Enrol, Buy or Continue. */
export function AccessActions({
  course,
  onBuy,
}: Readonly<AccessActionsProps>): ReactNode {
  const { t } = useTranslation(["catalogue", "common"]);
  const format = useFormat();
  const isOffline = useIsOffline();
  const isFree = course.priceMinor === 0;

  if (hasCourseAccess(course)) return <ContinueButton course={course} />;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2">
        <View>
          <Text variant="section" tone={isFree ? "success" : "foreground"}>
            {isFree
              ? t("free")
              : format.money(course.priceMinor, course.currency)}
          </Text>
          <Text variant="caption" tone="muted">
            {t("common:lectureCount", { count: course.lectureCount })}
          </Text>
        </View>
        <View className="grow">
          {isFree ? (
            <EnrolButton courseId={course.id} disabled={isOffline} />
          ) : (
            <BuyButton course={course} disabled={isOffline} onPress={onBuy} />
          )}
        </View>
      </View>
      <OfflineReason
        message={t(isFree ? "course.enrolOffline" : "course.buyOffline")}
      />
    </>
  );
}
