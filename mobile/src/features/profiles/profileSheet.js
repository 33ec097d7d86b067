import { activeMembers, hasEndedBy, POSTS } from "@cooperative-erp/domain";
import { formatDay, t, valueText } from "../../i18n";
import { today } from "../records";
import { birthText, holderName, idText, profileDetails, termText } from "./words";

const memberTable = (members) => ({
  columns: ["#", ...["name", "relative_name", "dob", "phone", "id_last4"].map((name) => t(`fields.members.${name}`))],
  rows: activeMembers(members, today()).map((member, index) => [
    index + 1,
    member.name,
    member.relative_name,
    birthText(member),
    member.phone,
    idText(member),
  ]),
});

const memberCboTable = (memberCbos) => ({
  columns: ["#", ...["name", "village", "representative_id"].map((name) => t(`fields.cbos.${name}`))],
  rows: memberCbos.map((child, index) => [index + 1, child.name, child.village, child.representative?.name]),
});

const bearerTable = (bearers) => ({
  columns: [t("fields.office_bearers.post"), t("fields.members.name"), t("profiles.termHeading")],
  rows: bearers
    .filter((bearer) => !hasEndedBy(bearer, today()))
    .map((bearer) => [valueText(bearer.post), holderName(bearer), termText(bearer)]),
});

/** The content of the printed profile. */
export function profileSheet(profile) {
  const { cbo, members, memberCbos, bearers } = profile;
  return {
    title: cbo.name,
    subtitle: t("profiles.sheetSubtitle", { status: valueText(cbo.status), day: formatDay(today()) }),
    sections: [
      { heading: t("profiles.details"), fields: profileDetails(profile).map(({ label, value }) => [label, value]) },
      { heading: t("profiles.parts.bearers"), table: bearerTable(bearers) },
      {
        heading: t("profiles.parts.members"),
        table: cbo.type === "SHG" ? memberTable(members) : memberCboTable(memberCbos),
        signatures: POSTS.map(valueText),
      },
    ],
  };
}
