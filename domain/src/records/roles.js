// Guards for a definition's `mayWrite`, `mayDelete`, `mayRead` and `moves`.

export const ROLES = ["trainee", "supervisor", "admin"];

export const isSupervising = (user) => user.role === "supervisor" || user.role === "admin";

export const anyone = () => true;
export const nobody = () => false;
export const supervisors = ({ actor }) => isSupervising(actor);
export const admins = ({ actor }) => actor.role === "admin";
