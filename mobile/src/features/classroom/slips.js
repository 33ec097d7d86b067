import { formatCode, formatInstant, t } from "../../i18n";
import { fetchRoom, issueSlips } from "./api";

/** A page of slips to cut apart. Each call makes new codes, which replace those on the trainees' earlier slips. */
export async function slipsDocument(subtitle, userIds) {
  const [room, slips] = await Promise.all([fetchRoom(), issueSlips(userIds)]);
  const cards = slips.map(({ name, phone, code, expires_at }) => ({
    heading: name,
    lead: formatCode(code),
    text: t("classroom.slips.steps"),
    fields: [
      [t("signIn.phone"), phone],
      [t("classroom.room.browser"), room.join_url],
      [t("signIn.server"), room.server_url],
      [t("classroom.slips.until"), formatInstant(expires_at)],
    ],
    image: room.qr_code,
  }));
  return { title: t("classroom.slips.title"), subtitle, sections: [{ cards }] };
}
