import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";

export interface Fee {
  feeMinor: number;
  currency: string;
}

export function useFeeLabel({ feeMinor, currency }: Fee): string {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  return feeMinor === 0 ? t("free") : format.money(feeMinor, currency);
}
