import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, type SheetProps } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { Tone } from "@/constants/theme";
import {
  type PaymentCredentials,
  usePaymentForm,
} from "@/hooks/payments/use-payment-form";
import { usePaymentState } from "@/hooks/payments/use-payment-state";
import { useAccount } from "@/hooks/use-account";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { isPaymentUnresolved, type PaymentItem } from "@/lib/payments/payment";

import { type Order, OrderSummary } from "./order-summary";
import { PaymentFields } from "./payment-fields";
import { StatusPanel } from "./status-panel";
import { useOutcomeFeedback } from "./use-outcome-feedback";

interface PaymentSheetProps extends Omit<SheetProps, "title" | "message"> {
  item: PaymentItem;
  order: Order;
  tone?: Tone;
  /** Calls `payments.pay`. A rejection is shown under the field. */
  onPay: (credentials: PaymentCredentials) => Promise<void>;
}

const PANELS = {
  checking: { tone: "accent" },
  pending: { tone: "accent" },
  unknown: { tone: "warning", icon: "help" },
  succeeded: { tone: "success", icon: "checkmark" },
  refunded: { tone: "warning", icon: "arrow-undo" },
} as const;

export function PaymentSheet({
  item,
  order,
  tone,
  onPay,
  onDismissed,
  ...sheetProps
}: Readonly<PaymentSheetProps>): ReactNode {
  const { t } = useTranslation(["payments", "common"]);
  const { payments } = useAccount();
  const getErrorMessage = useErrorMessage();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isOffline = useIsOffline();
  const form = usePaymentForm(onPay);
  const state = usePaymentState(item);
  const { status } = state;
  const showsForm =
    status === "idle" || status === "submitting" || status === "failed";
  // On a small phone, the summary would push the field or an explanation out of view.
  const showsSummary =
    !isKeyboardOpen &&
    (status === "idle" || status === "submitting" || status === "succeeded");

  useOutcomeFeedback(state, sheetProps.visible);

  const footer = showsForm ? (
    <Button
      icon="lock-closed"
      tone={tone}
      label={t("pay", { price: order.price })}
      disabled={isOffline}
      loading={form.submission.isPending}
      onPress={form.submission.run}
    />
  ) : status === "unknown" ? (
    <Button
      tone={tone}
      label={t("checkAgain")}
      disabled={isOffline}
      onPress={payments.sync}
    />
  ) : (
    <Button
      tone={tone}
      variant={status === "succeeded" ? "filled" : "tinted"}
      label={t(
        isPaymentUnresolved(state) ? "checkLater" : "common:actions.done",
      )}
      onPress={sheetProps.onClose}
    />
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={t("title")}
      footer={footer}
      onDismissed={() => {
        payments.clearOutcome(item);
        onDismissed?.();
      }}
    >
      {!showsForm && (
        <StatusPanel
          {...PANELS[status]}
          title={t(`states.${status}.title`)}
          message={t(`states.${status}.${item.kind}`)}
        />
      )}
      {showsSummary && <OrderSummary {...order} />}
      {state.status === "failed" && (
        <Notice
          tone="danger"
          title={t("states.failed.title")}
          message={getErrorMessage(state)}
        />
      )}
      {isOffline && status !== "succeeded" && (
        <Notice tone="warning" icon="cloud-offline" message={t("offline")} />
      )}
      {showsForm && <PaymentFields form={form} disabled={isOffline} />}
    </BottomSheet>
  );
}
