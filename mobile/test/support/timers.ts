// Loaded before React, whose scheduler keeps the `setImmediate` that it finds.

/** Libraries' timers (screen transitions, cache expiry) would fire after their test file is gone. */
export const pendingTimers = new Set<ReturnType<typeof setTimeout>>();

/** Transitions and effects run on real timers, which may fall between two steps of a test. */
const inAct =
  (callback) =>
  (...args) =>
    globalThis.IS_REACT_ACT_ENVIRONMENT
      ? require('react').act(() => void callback(...args))
      : callback(...args);

const { setTimeout: startTimer, setImmediate: startImmediate } = globalThis;

globalThis.setTimeout = Object.assign((callback, ...rest) => {
  const timer = startTimer(inAct(callback), ...rest);
  pendingTimers.add(timer);
  return timer;
}, startTimer);

globalThis.setImmediate = (callback, ...rest) => startImmediate(inAct(callback), ...rest);
