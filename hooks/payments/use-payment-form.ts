import { type Control, useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { useAccount } from "@/hooks/use-account";
import { useLocalization } from "@/hooks/use-localization";
import {
  type PendingAction,
  usePendingAction,
} from "@/hooks/use-pending-action";
import type { PaymentMethod } from "@/lib/payments/payment-method";

export interface PaymentCredentials {
  method: string;
  token: string;
}

export interface PaymentForm {
  control: Control<{ methodName: string; input: string }>;
  methods: readonly PaymentMethod[];
  method: PaymentMethod;
  selectMethod(name: string): void;
  submission: PendingAction;
}

export function usePaymentForm(
  onPay: (credentials: PaymentCredentials) => Promise<void>,
): PaymentForm {
  const localization = useLocalization();
  const methods = useAccount().adapters.paymentMethods;
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { methodName: methods[0].name, input: "" },
  });
  const methodName = useWatch({ control, name: "methodName" });
  const method = methods.find(({ name }) => name === methodName) ?? methods[0];

  const submission = usePendingAction(
    handleSubmit(async ({ input }) => {
      const token = method.parseToken(input);
      if (token === null) {
        const message = method.getText(localization).invalidMessage;
        return setError("input", { message });
      }
      Keyboard.dismiss();
      await onPay({ method: method.name, token }).catch((error) =>
        setError("input", { message: localization.getErrorMessage(error) }),
      );
    }),
  );

  return {
    control,
    methods,
    method,
    selectMethod: (name) => reset({ methodName: name, input: "" }),
    submission,
  };
}
