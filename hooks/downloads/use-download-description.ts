import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { type Download, getDaysLeft } from "@/lib/downloads/download";
import { DOWNLOAD_LIMIT_BYTES } from "@/lib/downloads/space";

import { useWaitReason } from "./use-downloads";

const FAILURE_LABELS = {
  interrupted: "failed",
  corrupt: "failed",
  notEntitled: "notEntitled",
  limitReached: "noSpace",
  diskFull: "noSpace",
} as const;

interface DownloadDescription {
  /** The status in a word or two. */
  label: string;
  /** One line for a list. */
  summary: string;
  tone: "muted" | "warning" | "danger";
  /** What the status means and what happens next. */
  explanation?: string;
}

export function useDownloadDescription(
  download: Download,
): DownloadDescription {
  const { t } = useTranslation("downloads");
  const format = useFormat();
  const waitReason = useWaitReason();
  const daysLeft = useStore(useAccount().downloads.licenceTime, ({ timeMs }) =>
    getDaysLeft(download, timeMs),
  );
  const { status, failure, bytesDone, sizeBytes, quality } = download;
  const total = format.size(sizeBytes);

  if (failure) {
    const label = t(`status.${FAILURE_LABELS[failure]}`);
    const explanation = t(`reason.${failure}`, {
      limit: format.size(DOWNLOAD_LIMIT_BYTES),
    });
    return { label, summary: label, tone: "danger", explanation };
  }
  if (status === "expired") {
    const label = t("status.expired");
    const summary = format.details([label, t("status.connectToRenew")]);
    return {
      label,
      summary,
      tone: "warning",
      explanation: t("reason.expired"),
    };
  }
  if (status === "done") {
    return {
      label: t("status.done"),
      summary: format.details([
        t(`quality.${quality}.label`),
        total,
        t("status.daysLeft", { count: daysLeft }),
      ]),
      tone: "muted",
      explanation: t("reason.done"),
    };
  }

  const reason = status === "queued" ? waitReason : null;
  const label = t(`status.${reason ?? status}`);
  const size =
    bytesDone > 0
      ? t("status.progress", { done: format.size(bytesDone), total })
      : total;
  return {
    label,
    summary: format.details([label, size]),
    tone: "muted",
    explanation: reason ? t(`reason.${reason}`) : undefined,
  };
}
