import { customAlphabet } from "nanoid";
import { v5 as nameBasedUuid } from "uuid";

const hex = customAlphabet("0123456789abcdef");
const variant = customAlphabet("89ab", 1);
// Stored rows hold ids made from this, so it can never change.
const NAMESPACE = "7c1d52e0-3b8a-4f6e-9a41-5d0c8e2b6f17";

export const newId = () => `${hex(8)}-${hex(4)}-4${hex(3)}-${variant()}${hex(3)}-${hex(12)}`;

/** The same UUID for the same parts, on any device. */
export const stableId = (...parts) => nameBasedUuid(parts.join("/"), NAMESPACE);

export const isId = (value) => typeof value === "string" && /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(value);
