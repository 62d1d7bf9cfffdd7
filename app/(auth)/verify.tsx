import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { VerifyScreen } from "@/components/auth/verify-screen";

export default function VerifyRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <VerifyScreen email={email} /> : <Redirect href="/sign-in" />;
}
