import { useState } from "react";
import { useLiveQuery, view } from "../records";
import { findEntries } from "./library";

const PAGE_LENGTH = 20;

/** A list's filters, results and export. `scope` holds the filters that the screen fixes. */
export function useBrowser(scope) {
  const [chosen, setChosen] = useState({});
  const [limit, setLimit] = useState(PAGE_LENGTH);
  const [exporting, setExporting] = useState();
  const filters = { ...chosen, ...Object.fromEntries(Object.entries(scope).filter(([, value]) => value)) };
  const query = useLiveQuery((reader) => findEntries(reader, filters, limit), [JSON.stringify(filters), limit], {
    keepData: true,
  });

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
