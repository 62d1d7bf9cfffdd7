import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";

interface BrowsePromptProps {
  icon: IconName;
  title: string;
  message: string;
}

/** An empty state whose action opens the Browse tab. */
export function BrowsePrompt(props: Readonly<BrowsePromptProps>): ReactNode {
  const { t } = useTranslation("catalogue");
  const router = useRouter();

  function openBrowse(): void {
    // From a page, `navigate` would stack a second set of tabs.
    if (router.canDismiss()) router.dismissTo("/browse");
    else router.navigate("/browse");
  }

  return (
    <EmptyState
      {...props}
      sideIcons={["flask", "infinite"]}
      action={{
        label: t("browseCourses"),
        onPress: openBrowse,
      }}
    />
  );
}
