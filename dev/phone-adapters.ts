import Constants from "expo-constants";

import type { DeviceAdapters } from "@/lib/device/adapters";
import { createNativeAdapters } from "@/lib/device/native-adapters";
import { voucherMethod } from "@/lib/payments/voucher-method";
import { testCardMethod } from "@/test/support/payments/test-card-method";

import { getDevApiBaseUrl } from "./api-base-url";

export function createDevAdapters(): DeviceAdapters {
  const metroUrl = new URL(
    `http://${Constants.expoConfig?.hostUri ?? "localhost"}`,
  );
  return {
    ...createNativeAdapters(getDevApiBaseUrl(metroUrl.hostname)),
    errorReporter: { report: (error) => console.error(error) },
    paymentMethods: [voucherMethod, testCardMethod],
  };
}
