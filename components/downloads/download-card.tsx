import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useDownloadDescription } from "@/hooks/downloads/use-download-description";
import { useDownload } from "@/hooks/downloads/use-downloads";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { getLectureRoute } from "@/lib/catalogue/routes";
import { type Download, isComplete } from "@/lib/downloads/download";
import { getGradient } from "@/lib/gradient";

import { DownloadStatusButton } from "./download-status-button";
import { DownloadStatusIcon } from "./download-status-icon";

interface DownloadCardProps {
  lectureId: string;
  onOpenOptions: (download: Download) => void;
}

/** Pause, Resume or Retry; the status icon when none applies. */
function DownloadControl({
  download,
}: Readonly<{ download: Download }>): ReactNode {
  const { t } = useTranslation("downloads");
  const { downloads } = useAccount();
  const { lecture, status, failure } = download;
  const title = useFormat().localize(lecture, "title");

  if (failure && failure !== "notEntitled") {
    return (
      <Button
        variant="plain"
        size="small"
        label={t("actions.retry")}
        accessibilityLabel={t("actions.retryLecture", { title })}
        onPress={() => downloads.resume([lecture.id])}
        className="-me-2 -ms-2 max-w-[40%]"
      />
    );
  }
  if (status === "downloading" || status === "paused") {
    const action = status === "paused" ? "resume" : "pause";
    return (
      <DownloadStatusButton
        download={download}
        label={t(`actions.${action}Lecture`, { title })}
        onPress={() => downloads[action]([lecture.id])}
      />
    );
  }
  return (
    <View className="w-11 items-center">
      <DownloadStatusIcon download={download} />
    </View>
  );
}

function DownloadSummary({
  download,
  onPress,
}: Readonly<{ download: Download; onPress: () => void }>): ReactNode {
  const format = useFormat();
  const { summary, tone, explanation } = useDownloadDescription(download);
  const title = format.localize(download.lecture, "title");
  const { failure } = download;
  const shortageReason =
    (failure === "limitReached" || failure === "diskFull") && explanation;

  return (
    <Pressable
      aria-label={format.list([title, summary, shortageReason])}
      onPress={onPress}
      className="flex-1 py-3 ps-4"
    >
      <Text weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" tone={tone}>
        {summary}
      </Text>
      {shortageReason ? (
        <Text variant="caption" tone="muted">
          {shortageReason}
        </Text>
      ) : null}
    </Pressable>
  );
}

export function DownloadCard({
  lectureId,
  onOpenOptions,
}: Readonly<DownloadCardProps>): ReactNode {
  const { t } = useTranslation("downloads");
  const format = useFormat();
  const router = useRouter();
  const download = useDownload(lectureId);
  if (!download) return null;
  const { lecture } = download;

  return (
    <Card
      padded={false}
      edgeColor={getGradient(lecture.courseId)[0]}
      className="mb-2 flex-row items-center"
    >
      <DownloadSummary
        download={download}
        onPress={() =>
          isComplete(download)
            ? router.push(getLectureRoute(lecture))
            : onOpenOptions(download)
        }
      />
      <DownloadControl download={download} />
      <IconButton
        icon="ellipsis-vertical"
        size={18}
        tone="muted"
        label={t("actions.options", {
          title: format.localize(lecture, "title"),
        })}
        onPress={() => onOpenOptions(download)}
      />
    </Card>
  );
}
