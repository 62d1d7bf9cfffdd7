import { useEffect, useState } from "react";

import { useServices } from "./use-services";

export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const { clock } = useServices();
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(
    () => clock.startTimer(() => setDebouncedValue(value), delayMs),
    [clock, delayMs, value],
  );

  return debouncedValue;
}
