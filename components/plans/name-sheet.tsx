import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PromptSheet } from "@/components/ui/prompt-sheet";
import { MAX_NAME_LENGTH } from "@/lib/plans/plan";

interface NameSheetProps {
  kind: "plan" | "group";
  action: "create" | "rename";
  initialValue?: string;
  visible: boolean;
  onClose: () => void;
  onDismissed?: () => void;
  onSubmit: (name: string) => void;
}

export function NameSheet({
  kind,
  action,
  initialValue,
  ...props
}: Readonly<NameSheetProps>): ReactNode {
  const { t } = useTranslation("plans");

  return (
    <PromptSheet
      {...props}
      title={t(`${kind}.${action}`)}
      label={t(`${kind}.name`)}
      placeholder={t(`${kind}.placeholder`)}
      initialValue={initialValue?.slice(0, MAX_NAME_LENGTH)}
      maxLength={MAX_NAME_LENGTH}
      submitLabel={action === "create" ? t("create") : undefined}
    />
  );
}
