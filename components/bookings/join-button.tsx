import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";

interface JoinButtonProps {
  /** The result of `getJoinUrl`. */
  url: string;
  size: "large" | "small";
}

export function JoinButton({
  url,
  size,
}: Readonly<JoinButtonProps>): ReactNode {
  const { t } = useTranslation("therapy");

  function openMeeting(): void {
    openURL(url).catch(() => showToast(t("booking.joinFailed"), "error"));
  }

  return (
    <Button
      tone="therapy"
      icon="videocam"
      size={size}
      className="grow"
      label={t("booking.join")}
      onPress={openMeeting}
    />
  );
}
