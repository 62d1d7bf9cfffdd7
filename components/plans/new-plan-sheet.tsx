import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { useAccount } from "@/hooks/use-account";
import { getPlanRoute } from "@/lib/plans/routes";

import { NameSheet } from "./name-sheet";

interface NewPlanSheetProps {
  groupId?: string;
  visible: boolean;
  onClose: () => void;
}

/** Creates an empty plan and opens it. */
export function NewPlanSheet({
  groupId,
  ...sheetProps
}: Readonly<NewPlanSheetProps>): ReactNode {
  const router = useRouter();
  const { plans } = useAccount();

  return (
    <NameSheet
      {...sheetProps}
      kind="plan"
      action="create"
      onSubmit={(name) =>
        router.push(getPlanRoute(plans.create({ name, groupId }).id))
      }
    />
  );
}
