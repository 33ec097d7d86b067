import { useEffect, useState } from "react";
import { useLiveQuery, view } from "../records";
import { findEntries } from "./library";

const PAGE_LENGTH = 20;
const AFTER_OPENING_MS = 300;

/** A list's filters, results and export. `scope` holds the filters that the screen fixes. */
export function useBrowser(scope) {
  const [chosen, setChosen] = useState({});
  const [limit, setLimit] = useState(PAGE_LENGTH);
  const [exporting, setExporting] = useState();
  // Finding files that another program uploaded without a row means reading every receipt, so the list opens first.
  const [rowsOnly, setRowsOnly] = useState(true);
  const filters = { ...chosen, ...Object.fromEntries(Object.entries(scope).filter(([, value]) => value)) };
  const query = useLiveQuery(
    (reader) => findEntries(reader, filters, { limit, rowsOnly }),
    [JSON.stringify(filters), limit, rowsOnly],
    {
      keepData: true,
    },
  );

  const hasOpened = Boolean(query.data);
  useEffect(() => {
    const timer = hasOpened && setTimeout(() => setRowsOnly(false), AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, [hasOpened]);

  function choose(next) {
    setChosen(next);
    setLimit(PAGE_LENGTH);
  }

  async function exportShown() {
    try {
      const { exportZip } = await import("./exportZip");
      const { entries } = await findEntries(view, filters);
      await exportZip(await view.get("cbos", filters.cboId), entries.reverse(), setExporting);
    } finally {
      setExporting(undefined);
    }
  }

  return {
    query,
    filters,
    chosen,
    exporting,
    exportShown,
    isNarrowed: Object.values(chosen).some(Boolean),
    filterBy: (name) => (value) => choose({ ...chosen, [name]: value || undefined }),
    clear: () => choose({}),
    showMore: () => setLimit(limit + 2 * PAGE_LENGTH),
  };
}
