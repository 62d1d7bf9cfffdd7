import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Text, UserText } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import {
  type Course,
  getCourseDurationSec,
  hasCourseAccess,
} from "@/lib/catalogue/course";

import { CourseCover } from "./course-cover";
import { CourseFact } from "./course-fact";
import { CourseProgress } from "./course-progress";

interface CourseHeaderProps {
  course: Course;
  /** Excludes the status bar. */
  coverHeight: number;
}

const COVER_ICON_FRACTION = 0.43;
const MAX_UNCOLLAPSED_LENGTH = 220;
const COLLAPSED_LINE_COUNT = 3;

function CourseDescription({ text }: Readonly<{ text: string }>): ReactNode {
  const { t } = useTranslation("catalogue");
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View>
      <UserText
        tone="muted"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </UserText>
      {isLong && (
        <Button
          label={t(isExpanded ? "course.showLess" : "course.showMore")}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          className="-my-2 -ms-4 self-start"
        />
      )}
    </View>
  );
}

export function CourseHeader({
  course,
  coverHeight,
}: Readonly<CourseHeaderProps>): ReactNode {
  const { t } = useTranslation("common");
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const lecturerName = format.localize(course, "lecturerName");
  const description = format.localize(course, "description");
  const hasLectures = course.lectures.length > 0;

  return (
    <View>
      <View style={{ height: insets.top + coverHeight }}>
        <CourseCover
          course={course}
          iconSize={Math.round(coverHeight * COVER_ICON_FRACTION)}
          className="flex-1"
        />
      </View>
      <View className="-mt-6 gap-2.5 rounded-t-3xl bg-background px-6 pt-5">
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {format.localize(course, "title")}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            {lecturerName ? (
              <View className="shrink flex-row items-center gap-2">
                <Avatar
                  name={lecturerName}
                  id={course.lecturerId ?? course.lecturerNameEn}
                  size={28}
                />
                <Text weight="semibold" className="shrink">
                  {lecturerName}
                </Text>
              </View>
            ) : null}
            {hasLectures && (
              <CourseFact
                icon="time-outline"
                label={format.duration(getCourseDurationSec(course))}
              />
            )}
            <CourseFact
              icon="language"
              label={t(`languages.${course.language}`)}
            />
          </View>
        </View>
        {description ? <CourseDescription text={description} /> : null}
        {hasCourseAccess(course) && hasLectures && (
          <CourseProgress course={course} />
        )}
      </View>
    </View>
  );
}
