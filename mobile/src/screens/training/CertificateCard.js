import { EXERCISES } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { Notice, Row } from "../../components";
import { PrintButton } from "../../components/OutputButtons";
import { exerciseTitle } from "../../features/training/words";
import { formatDay } from "../../i18n";

export function CertificateCard({ certificate: { name, course_name, issued_on, score, results } }) {
  const { t } = useTranslation();
  const title = t("tables.certificates");
  const summary = t("marking.certified", {
    course: course_name ?? t("shell.appName"),
    day: formatDay(issued_on),
    score,
  });
  const titleOf = (result) => exerciseTitle(EXERCISES.find(({ id }) => id === result.exercise_id) ?? result);
  const content = () => ({
    title,
    framed: true,
    sections: [
      { lead: name, text: summary },
      {
        table: {
          columns: [t("classroom.columns.exercise"), t("marking.score")],
          rows: results.map((result) => [titleOf(result), result.score]),
        },
      },
      { signatures: [t("marking.trainer")] },
    ],
  });
  return (
    <Notice tone="success" icon="certificate-outline" title={title} message={summary}>
      <Row wrap>
        <PrintButton label={t("marking.printCertificate")} content={content} />
      </Row>
    </Notice>
  );
}
