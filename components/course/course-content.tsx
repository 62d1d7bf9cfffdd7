import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LectureDownloadButton } from "@/components/downloads/lecture-download-button";
import {
  CourseNoteRow,
  type GroupedNote,
  listGroupedNotes,
} from "@/components/notes/course-note-row";
import { CourseNotesHeader } from "@/components/notes/course-notes-header";
import { useNoteMenu } from "@/components/notes/note-menu";
import { CourseQuestions } from "@/components/questions/course-questions";
import { ContentTabs } from "@/components/ui/content-tabs";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { useWindowSizeClass } from "@/components/ui/use-window-size-class";
import { useCourseNotes } from "@/hooks/notes/use-notes";
import { useQuestionCount } from "@/hooks/questions/use-questions";
import { type ContentTab, useContentTabs } from "@/hooks/use-content-tabs";
import { useNextLecture } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";
import {
  type Course,
  hasCourseAccess,
  isCourseLocked,
  type Lecture,
} from "@/lib/catalogue/course";

import { CourseFooter } from "./course-footer";
import { CourseHeader } from "./course-header";
import { CourseTopBar } from "./course-top-bar";
import { LectureRow } from "./lecture-row";
import { LecturesHeader } from "./lectures-header";

interface CourseContentProps {
  course: Course;
  onRefresh: () => Promise<unknown>;
}

type ListRow = Lecture | GroupedNote;

const COVER_HEIGHTS = { regular: 176, short: 112 };
/** The top bar turns solid when this much of the cover is left on screen. */
const COLLAPSED_COVER_HEIGHT = 72;

export function CourseContent({
  course,
  onRefresh,
}: Readonly<CourseContentProps>): ReactNode {
  const { t } = useTranslation(["catalogue", "notes", "questions"]);
  const format = useFormat();
  const nextLecture = useNextLecture(course);
  const notes = useCourseNotes(course.id);
  const { noteMenu, openNoteMenu } = useNoteMenu(course);
  const hasAccess = hasCourseAccess(course);
  const coverHeight =
    COVER_HEIGHTS[useWindowSizeClass().isShort ? "short" : "regular"];
  const [isCollapsed, setIsCollapsed] = useState(false);
  const questionCount = useQuestionCount({ courseId: course.id }, hasAccess);
  // A tab's content scrolls with the header, so it must not scroll itself.
  const tabs: ContentTab[] = [
    {
      value: "lectures",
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
  // Notes remain after a refund.
  if (hasAccess || notes.length > 0) {
    tabs.push({
      value: "notes",
      label: t("notes:title"),
      count: notes.length,
      content: <CourseNotesHeader course={course} notes={notes} />,
    });
  }
  const { selectedTab } = useContentTabs(tabs);
  const hasFooter = !hasAccess || course.lectures.length > 0;

  function listRows(): ListRow[] {
    if (selectedTab.value === "lectures") return course.lectures;
    return selectedTab.value === "notes" ? listGroupedNotes(course, notes) : [];
  }

  function renderRow(row: ListRow, index: number): ReactElement {
    if ("note" in row)
      return <CourseNoteRow {...row} onOpenMenu={openNoteMenu} />;
    return (
      <LectureRow
        lecture={row}
        number={index + 1}
        isLocked={isCourseLocked(course)}
        isNext={hasAccess && row.id === nextLecture?.id}
        trailing={hasAccess && <LectureDownloadButton lecture={row} />}
      />
    );
  }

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
        data={listRows()}
        gutter={0}
        contentContainerStyle={{ paddingTop: 0 }}
        keyExtractor={(row) => ("note" in row ? row.note.id : row.id)}
        getItemType={(row) => ("note" in row ? "note" : "lecture")}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(
            nativeEvent.contentOffset.y > coverHeight - COLLAPSED_COVER_HEIGHT,
          )
        }
        renderItem={({ item, index }) => renderRow(item, index)}
        ListHeaderComponent={
          <>
            <CourseHeader course={course} coverHeight={coverHeight} />
            <View className="gap-3 px-6 py-2">
              <ContentTabs tabs={tabs} />
            </View>
          </>
        }
      />
      {noteMenu}
    </Screen>
  );
}
