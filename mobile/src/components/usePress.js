import { useRef, useState } from "react";
import { toast } from "./overlays/Toast";

/** Runs an action once at a time, so that a double tap saves once, and shows what it throws. */
export function usePress(action) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function press() {
    if (running.current) return;
    try {
      const work = action();
      if (!work?.then) return;
      running.current = true;
      setBusy(true);
      await work;
    } catch (error) {
      toast.error(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { press, busy };
}
