import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import type { Course } from "@/lib/catalogue/course";
import { getAskRoute } from "@/lib/questions/routes";

import { QuestionPreview } from "./question-preview";
import { type QuestionScope, ScopeChips } from "./scope-chips";

export function CourseQuestions({
  course,
}: Readonly<{ course: Course }>): ReactNode {
  const { t } = useTranslation("questions");
  const [scope, setScope] = useState<QuestionScope>("all");
  const subject = { courseId: course.id };

  return (
    <View className="gap-2">
      <Button
        variant="tinted"
        size="small"
        icon="add"
        label={t("ask.title")}
        onPress={() => router.push(getAskRoute(subject))}
      />
      <ScopeChips subject={subject} value={scope} onChange={setScope} />
      <QuestionPreview subject={subject} scope={scope} />
    </View>
  );
}
