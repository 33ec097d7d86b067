// The lender is never stored: it is the member's SHG, or the parent of the CBO that borrows.

export const loanHome = async (loan, view) =>
  loan.borrower_type === "cbo"
    ? (await view.get("cbos", loan.borrower_id))?.id
    : (await view.get("members", loan.borrower_id))?.cbo_id;

export async function lenderOf(loan, home, view) {
  const cbo = await view.get("cbos", home);
  if (loan.borrower_type === "member") return cbo;
  return cbo?.parent_id ? view.get("cbos", cbo.parent_id) : undefined;
}

/** Either side of a federation loan may record what happens to it. */
export async function throughBorrowerOrLender(loan, home, view) {
  const lender = await lenderOf(loan, home, view);
  return lender ? [home, lender.id] : [home];
}
