import { inRegisterOrder } from "@cooperative-erp/domain";
import { t } from "../../i18n";
import { partyName } from "../books/words";

/** Who can borrow here: each member, and the CBO itself from its federation. */
export const borrowerOptions = (facts) => [
  ...inRegisterOrder(facts.parties)
    .filter((party) => !party.left_on)
    .map(({ id }) => ({ value: id, label: partyName(facts, id) })),
  ...(facts.parent
    ? [{ value: facts.cbo.id, label: t("loans.itself", { name: facts.cbo.name, lender: facts.parent.name }) }]
    : []),
];
