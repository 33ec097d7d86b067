import { isSupervising } from "../records/roles.js";

/** Nobody approves or overrides her own work, except through the scripted reviewer of her own practice set. */
export const mayReview = ({ actor, authorId, cbo }) =>
  cbo?.practice_owner_id === actor.id || (isSupervising(actor) && actor.id !== authorId);
