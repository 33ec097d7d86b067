import { loadBookFacts } from "@cooperative-erp/domain";
import { useLiveQuery } from "../records";

export const useBookFacts = (cboId) => useLiveQuery((view) => loadBookFacts(view, cboId), [cboId]);
