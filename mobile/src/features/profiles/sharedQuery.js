import { useMemo } from "react";
import { createStore, useStore } from "zustand";
import { currentDevice } from "../../services/device";
import { watchQuery } from "../../services/store/watchQuery";

const IDLE = createStore(() => ({}));

/**
 * Makes a hook for a live query that reads every CBO on the device. It starts at its first use and outlives its
 * screens, so opening one costs the same however many CBOs there are. `read` gets the view and today's date.
 */
export function sharedQuery(read) {
  let running;

  function answers() {
    const { store } = currentDevice();
    const day = store.today();
    if (running?.store !== store || running.day !== day || running.answers.getState().error) {
      running?.stop();
      const latest = createStore(() => ({ loading: true }));
      const stop = watchQuery(
        store,
        (view) => read(view, day),
        (answer) => latest.setState(answer, true),
      );
      running = { store, day, answers: latest, stop };
    }
    return running.answers;
  }

  return function useSharedQuery({ enabled = true } = {}) {
    return useStore(useMemo(() => (enabled ? answers() : IDLE), [enabled]));
  };
}
