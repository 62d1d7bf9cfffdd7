import { runInThisContext } from "node:vm";

import { registerCleanup } from "../jest/cleanup";

/** Sets the device's time zone until the test ends. */
export function setTimeZone(timeZone: string) {
  // Jest gives a test a copy of process.env, which Date does not read.
  const { env }: NodeJS.Process = runInThisContext("process");
  const previous = env.TZ;
  env.TZ = timeZone;
  registerCleanup(() => {
    if (previous === undefined) delete env.TZ;
    else env.TZ = previous;
  });
}
