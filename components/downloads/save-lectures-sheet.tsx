import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { OptionRow } from "@/components/ui/option-row";
import { showToast } from "@/components/ui/toast";
import {
  useDownloadSettings,
  useSaveableLectures,
  useWaitReason,
} from "@/hooks/downloads/use-downloads";
import { useMobileDataAction } from "@/hooks/downloads/use-mobile-data-action";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { Lecture } from "@/lib/catalogue/course";
import { DOWNLOAD_QUALITIES } from "@/lib/downloads/download";
import { MANAGE_DOWNLOADS_ROUTE } from "@/lib/downloads/routes";
import { DOWNLOAD_LIMIT_BYTES, getTotalSizeBytes } from "@/lib/downloads/space";

interface SaveLecturesSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Those that are saved or queued already are left out. */
  lectures: Lecture[];
}

function OpenSheet({
  visible,
  onClose,
  onDismissed,
  title,
  lectures: allLectures,
}: Readonly<SaveLecturesSheetProps & { onDismissed: () => void }>): ReactNode {
  const { t } = useTranslation(["downloads", "common"]);
  const format = useFormat();
  const router = useRouter();
  const { downloads } = useAccount();
  const waitReason = useWaitReason();
  const mobileDataAction = useMobileDataAction();
  // Fixed at opening, so that the sizes do not drop to zero while the sheet closes.
  const [lectures] = useState(useSaveableLectures(allLectures));
  const [quality, setQuality] = useState(useDownloadSettings().quality);
  const [shortage, setShortage] = useState(() =>
    downloads.findShortage(lectures, quality),
  );

  function enqueueLectures(): void {
    const nextShortage = downloads.enqueue(lectures, quality);
    if (nextShortage) return setShortage(nextShortage);
    onClose();
    showToast(t("save.started"));
  }

  function openManageScreen(): void {
    onClose();
    router.push(MANAGE_DOWNLOADS_ROUTE);
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      onDismissed={onDismissed}
      title={title}
      message={
        lectures.length > 0
          ? format.details([
              t("common:lectureCount", { count: lectures.length }),
              t("save.withoutConnection"),
            ])
          : t("save.complete")
      }
      footer={
        <Button
          icon="arrow-down-circle-outline"
          label={t("save.confirm", {
            size: format.size(getTotalSizeBytes(lectures, quality)),
          })}
          disabled={shortage !== null || lectures.length === 0}
          onPress={enqueueLectures}
        />
      }
    >
      {shortage && (
        <Notice
          tone="danger"
          title={t("status.noSpace")}
          message={[
            t(`reason.${shortage.reason}`, {
              limit: format.size(DOWNLOAD_LIMIT_BYTES),
            }),
            t("save.freeUp", { size: format.size(shortage.missingBytes) }),
          ].join("\n")}
          action={{ label: t("manage.title"), onPress: openManageScreen }}
        />
      )}
      <View
        role="radiogroup"
        aria-label={t("settings.quality")}
        className="gap-2"
      >
        {DOWNLOAD_QUALITIES.map((option) => (
          <OptionRow
            key={option}
            label={format.details([
              t(`quality.${option}.label`),
              format.size(getTotalSizeBytes(lectures, option)),
            ])}
            description={t(`quality.${option}.description`)}
            selected={option === quality}
            onPress={() => {
              setQuality(option);
              setShortage(downloads.findShortage(lectures, option));
            }}
          />
        ))}
      </View>
      {waitReason && !shortage && (
        <Notice
          icon={waitReason === "wifi" ? "wifi" : "cloud-offline"}
          message={t(`reason.${waitReason}`)}
          action={mobileDataAction}
        />
      )}
    </BottomSheet>
  );
}

/** Shows the size at each quality before it queues `lectures`. */
export function SaveLecturesSheet(
  props: Readonly<SaveLecturesSheetProps>,
): ReactNode {
  // Each opening measures the free space again, and a closed sheet measures nothing.
  const [isMounted, setIsMounted] = useState(props.visible);
  if (props.visible && !isMounted) setIsMounted(true);
  return (
    isMounted && (
      <OpenSheet {...props} onDismissed={() => setIsMounted(false)} />
    )
  );
}
