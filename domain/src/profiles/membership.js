import { sortBy } from "../values/index.js";

export const SHG_MIN_MEMBERS = 10;
export const SHG_MAX_MEMBERS = 20;

export const GENDERS = ["female", "male", "other"];

/** With no joining date she counts from formation. She is no longer a member on the day that she leaves. */
export const isMemberOn = (member, day) =>
  (!member.joined_on || member.joined_on <= day) && (!member.left_on || day < member.left_on);

export const activeMembers = (members, day) => members.filter((member) => isMemberOn(member, day));

export const birthYearOf = (member) => (member.dob ? Number(member.dob.slice(0, 4)) : (member.birth_year ?? null));

/** Members in the order of the SHG's register. */
export const inRegisterOrder = (members) =>
  sortBy(
    members,
    (member) => member.serial ?? Infinity,
    (member) => member.name,
    (member) => member.id,
  );

export const nextSerial = (members) => Math.max(0, ...members.map((member) => member.serial ?? 0)) + 1;
