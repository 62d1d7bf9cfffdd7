import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { useAccount } from "@/hooks/use-account";
import { useDeferredAction } from "@/hooks/use-deferred-action";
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
  const deferred = useDeferredAction();

  function createPlan(name: string): void {
    const { id } = plans.create({ name, groupId });
    deferred.defer(() => router.push(getPlanRoute(id)));
  }

  return (
    <NameSheet
      {...sheetProps}
      kind="plan"
      action="create"
      onSubmit={createPlan}
      onDismissed={deferred.run}
    />
  );
}
