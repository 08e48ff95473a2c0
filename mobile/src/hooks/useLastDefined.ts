import { useState } from 'react';

/**
 * The latest `value` that was not undefined. A tab that skips its query while it is out of focus
 * keeps its content with this, instead of flashing a skeleton when it comes back.
 */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
