import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { Button } from "@/components/ui/button";
import { Chips } from "@/components/ui/chips";
import { PageScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { usePlanEntries } from "@/hooks/plans/use-plan-entries";
import { useAccount } from "@/hooks/use-account";
import { useGoBack } from "@/hooks/use-go-back";

import type { PlanProps } from "./plan-boundary";
import { REORDER_PAGE_SIZE, ReorderPage } from "./reorder-page";

export function ReorderScreen({ plan }: Readonly<PlanProps>): ReactNode {
  const { t } = useTranslation(["plans", "common"]);
  const goBack = useGoBack();
  const { plans } = useAccount();
  const entries = usePlanEntries(plan.items);
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);
  const pageCount = Math.ceil(entries.length / REORDER_PAGE_SIZE);
  // Another device can shorten the plan.
  const pageIndex = selectedPageIndex < pageCount ? selectedPageIndex : 0;
  const pageOptions = Array.from({ length: pageCount }, (_, index) => ({
    value: index,
    label: t("reorder.range", {
      first: index * REORDER_PAGE_SIZE + 1,
      last: Math.min((index + 1) * REORDER_PAGE_SIZE, entries.length),
    }),
  }));

  function moveLecture(lectureId: string, toIndex: number): void {
    plans.moveLecture(plan.id, lectureId, toIndex);
    const message = t("reorder.moved", {
      number: toIndex + 1,
      total: entries.length,
    });
    const staysOnPage = Math.floor(toIndex / REORDER_PAGE_SIZE) === pageIndex;
    if (staysOnPage) AccessibilityInfo.announceForAccessibility(message);
    else showToast(message, "info");
  }

  return (
    <PageScreen
      title={t("reorder.title")}
      scroll={false}
      header={
        <>
          <Text variant="caption" tone="muted" align="center">
            {t("reorder.hint")}
          </Text>
          {pageCount > 1 && (
            <Chips
              options={pageOptions}
              value={pageIndex}
              onChange={setSelectedPageIndex}
            />
          )}
        </>
      }
      footer={<Button label={t("common:actions.done")} onPress={goBack} />}
    >
      <ReorderPage
        key={pageIndex}
        entries={entries}
        startIndex={pageIndex * REORDER_PAGE_SIZE}
        onMove={moveLecture}
      />
    </PageScreen>
  );
}
