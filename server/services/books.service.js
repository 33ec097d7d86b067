import { buildBooks, loadBookFacts, publishedBooks } from "@cooperative-erp/domain";
import { readView } from "./view.service.js";

export async function readBooks(ctx, { blockId, cboId, asOf = ctx.today() }) {
  return publishedBooks(buildBooks(await loadBookFacts(readView(ctx, { blockId }), cboId), asOf));
}
