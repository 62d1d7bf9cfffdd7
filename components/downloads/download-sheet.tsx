import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button, type ButtonAction } from "@/components/ui/button";
import { RowText } from "@/components/ui/row-text";
import { useDownloadDescription } from "@/hooks/downloads/use-download-description";
import { useDownload } from "@/hooks/downloads/use-downloads";
import { useMobileDataAction } from "@/hooks/downloads/use-mobile-data-action";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import {
  type Download,
  isPending,
  isResumable,
} from "@/lib/downloads/download";

import { DownloadStatusIcon } from "./download-status-icon";

interface DownloadSheetProps {
  /** Shown while the sheet closes after a deletion. */
  initialDownload: Download;
  visible: boolean;
  onClose: () => void;
}

function DownloadSheet({
  initialDownload,
  visible,
  onClose,
}: Readonly<DownloadSheetProps>): ReactNode {
  const { t } = useTranslation(["downloads", "common"]);
  const format = useFormat();
  const { downloads } = useAccount();
  const { lecture } = initialDownload;
  const download = useDownload(lecture.id) ?? initialDownload;
  const { summary, tone, explanation } = useDownloadDescription(download);
  const mobileDataAction = useMobileDataAction();

  function getMainAction(): ButtonAction | undefined {
    if (isPending(download)) {
      const onPress = (): void => downloads.pause([lecture.id]);
      return mobileDataAction ?? { label: t("actions.pause"), onPress };
    }
    if (!isResumable(download)) return undefined;
    return {
      label: t(download.failure ? "common:actions.retry" : "actions.resume"),
      onPress: () => downloads.resume([lecture.id]),
    };
  }

  function deleteDownload(): void {
    downloads.remove([lecture.id]);
    onClose();
  }

  const mainAction = getMainAction();

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={format.localize(lecture, "title")}
      footer={
        <View className="gap-2">
          {mainAction && <Button {...mainAction} />}
          <Button
            variant="tinted"
            tone="danger"
            icon="trash-outline"
            label={t("actions.delete")}
            onPress={deleteDownload}
          />
        </View>
      }
    >
      <View className="flex-row items-center gap-3 rounded-2xl bg-fill p-4">
        <DownloadStatusIcon download={download} />
        <RowText
          label={summary}
          description={explanation}
          weight="semibold"
          tone={tone === "muted" ? "foreground" : tone}
        />
      </View>
    </BottomSheet>
  );
}

/** The sheet of a download's status and actions. Render it in a view that outlives the download. */
export function useDownloadSheet(): {
  downloadSheet: ReactNode;
  openDownloadSheet: (download: Download) => void;
} {
  const [download, setDownload] = useState<Download>();
  const [isVisible, setIsVisible] = useState(false);

  return {
    downloadSheet: download && (
      <DownloadSheet
        initialDownload={download}
        visible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    ),
    openDownloadSheet(selected) {
      setDownload(selected);
      setIsVisible(true);
    },
  };
}
