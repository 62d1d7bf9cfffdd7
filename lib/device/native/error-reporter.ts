import { captureException } from "@sentry/react-native";

import type { ErrorReporter } from "../error-reporter";

export const nativeErrorReporter: ErrorReporter = {
  report(error) {
    captureException(error);
  },
};
