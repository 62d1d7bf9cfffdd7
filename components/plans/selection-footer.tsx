import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { MAX_LECTURE_COUNT } from "@/lib/plans/plan";

interface SelectionFooterProps {
  selectedCount: number;
  existingCount?: number;
  onPress: () => void;
}

export function SelectionFooter({
  selectedCount,
  existingCount = 0,
  onPress,
}: Readonly<SelectionFooterProps>): ReactNode {
  const { t } = useTranslation("plans");
  const isOverLimit = existingCount + selectedCount > MAX_LECTURE_COUNT;

  return (
    <>
      {isOverLimit && (
        <Notice
          tone="warning"
          message={t("add.limit", { limit: MAX_LECTURE_COUNT })}
        />
      )}
      <Button
        label={
          selectedCount === 0
            ? t("add.selectLectures")
            : t("add.submit", { count: selectedCount })
        }
        disabled={selectedCount === 0 || isOverLimit}
        onPress={onPress}
      />
    </>
  );
}
