import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { MAX_BODY_LENGTH } from "@/lib/questions/body";

/** The input has no `maxLength`: that counts UTF-16 units and would cut pasted text. */
export function LengthCounter({
  length,
}: Readonly<{ length: number }>): ReactNode {
  const { t } = useTranslation();

  return (
    <Text
      variant="micro"
      align="end"
      tone={length > MAX_BODY_LENGTH ? "danger" : "muted"}
    >
      {t("characterCount", { length, maxLength: MAX_BODY_LENGTH })}
    </Text>
  );
}
