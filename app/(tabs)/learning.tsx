import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/ui/screen";

export default function LearningTab() {
  const { t } = useTranslation("common");
  return <TabScreen title={t("tabs.learning")} />;
}
