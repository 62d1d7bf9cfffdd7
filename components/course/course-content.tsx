import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LectureDownloadButton } from "@/components/downloads/lecture-download-button";
import { SaveCourseButton } from "@/components/downloads/save-course-button";
import { CourseNotes } from "@/components/notes/course-notes";
import { AddCourseToPlanButton } from "@/components/plans/add-course-to-plan-button";
import { CourseQuestions } from "@/components/questions/course-questions";
import { TranscriptSearchLink } from "@/components/transcripts/transcript-search-link";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Tabs } from "@/components/ui/tabs";
import { useCourseNotes } from "@/hooks/notes/use-notes";
import { useQuestionCount } from "@/hooks/questions/use-questions";
import { type ContentTab, useContentTabs } from "@/hooks/use-content-tabs";
import { useNextLecture } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";
import {
  type Course,
  hasCourseAccess,
  isCourseLocked,
} from "@/lib/catalogue/course";

import { CourseFooter } from "./course-footer";
import { CourseHeader } from "./course-header";
import { CourseTopBar } from "./course-top-bar";
import { LectureRow } from "./lecture-row";

interface CourseContentProps {
  course: Course;
  onRefresh: () => Promise<unknown>;
}

const LECTURES_TAB = "lectures";
/** The scroll offset at which the cover has passed under the top bar. */
const COLLAPSE_OFFSET = 104;

/** What the Lectures tab shows above its rows. */
function LecturesHeader({ course }: Readonly<{ course: Course }>): ReactNode {
  const { t } = useTranslation("catalogue");

  if (course.lectures.length === 0) {
    return (
      <EmptyState
        icon="videocam"
        title={t("course.noLecturesTitle")}
        message={t("course.noLecturesMessage")}
      />
    );
  }
  if (isCourseLocked(course)) {
    return <Notice icon="lock-closed" message={t("course.locked")} />;
  }
  return (
    hasCourseAccess(course) && (
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <SaveCourseButton course={course} />
          <AddCourseToPlanButton courseId={course.id} />
        </View>
        <TranscriptSearchLink courseId={course.id} />
      </View>
    )
  );
}

export function CourseContent({
  course,
  onRefresh,
}: Readonly<CourseContentProps>): ReactNode {
  const { t } = useTranslation(["catalogue", "notes", "questions"]);
  const format = useFormat();
  const nextLecture = useNextLecture(course);
  const noteCount = useCourseNotes(course.id).length;
  const hasAccess = hasCourseAccess(course);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const questionCount = useQuestionCount({ courseId: course.id }, hasAccess);
  // A tab's content scrolls with the header, so it must not scroll itself.
  const tabs: ContentTab[] = [
    {
      value: LECTURES_TAB,
      label: t("course.lectures"),
      count: course.lectures.length,
      content: <LecturesHeader course={course} />,
    },
  ];
  if (hasAccess) {
    tabs.push({
      value: "questions",
      label: t("questions:title"),
      count: questionCount,
      content: <CourseQuestions course={course} />,
    });
  }
  // Notes outlive a refund.
  if (hasAccess || noteCount > 0) {
    tabs.push({
      value: "notes",
      label: t("notes:title"),
      count: noteCount,
      content: <CourseNotes course={course} />,
    });
  }
  const { selectedTab, selectTab } = useContentTabs(tabs);
  const hasFooter = !hasAccess || course.lectures.length > 0;

  return (
    <Screen
      edgeToEdge
      scroll={false}
      footer={hasFooter && <CourseFooter course={course} />}
    >
      <CourseTopBar
        title={format.localize(course, "title")}
        isCollapsed={isCollapsed}
      />
      <List
        data={selectedTab.value === LECTURES_TAB ? course.lectures : []}
        gutter={0}
        contentContainerStyle={{ paddingTop: 0 }}
        keyExtractor={({ id }) => id}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
        renderItem={({ item, index }) => (
          <LectureRow
            lecture={item}
            number={index + 1}
            isLocked={isCourseLocked(course)}
            isNext={hasAccess && item.id === nextLecture?.id}
            trailing={hasAccess && <LectureDownloadButton lecture={item} />}
          />
        )}
        ListHeaderComponent={
          <>
            <CourseHeader course={course} />
            <View className="gap-3 px-6 py-2">
              <Tabs
                options={tabs}
                value={selectedTab.value}
                onChange={selectTab}
              />
              {selectedTab.content}
            </View>
          </>
        }
      />
    </Screen>
  );
}
