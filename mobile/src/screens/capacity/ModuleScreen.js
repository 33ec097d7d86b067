import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Body, Button, Card, Chip, NotFound, PrintButton, QueryState, Row, Screen, Title } from "../../components";
import { useCatalogue } from "../../features/capacity/plan";
import { durationText, gapText, modulePoints, moduleText } from "../../features/capacity/words";
import { useUser } from "../../features/session";

export function ModuleScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const isAdmin = useUser().role === "admin";

  function show(module) {
    const title = moduleText(module, "title");
    const parts = ["objectives", "notes"].map((part) => ({
      heading: t(`capacity.modules.${part}`),
      points: modulePoints(module, part),
    }));
    const numbered = (points) => points.map((point, index) => `${index + 1}. ${point}`).join("\n\n");
    const sections = parts.map(({ heading, points }) => ({ heading, text: numbered(points) }));
    return (
      <Screen narrow>
        <Title>{title}</Title>
        <Row wrap>
          <Chip tone="info" icon="clock-outline" label={durationText(module)} />
          {module.gaps.map((gap) => (
            <Chip key={gap} icon={null} label={gapText(gap)} />
          ))}
        </Row>
        {parts.map(({ heading, points }) => (
          <Card key={heading} title={heading}>
            {points.map((point, index) => (
              <Row top key={index}>
                <Body bold tone="info" style={styles.number}>{`${index + 1}.`}</Body>
                <Body>{point}</Body>
              </Row>
            ))}
          </Card>
        ))}
        <Row wrap>
          {isAdmin && (
            <Button
              icon="pencil-outline"
              label={t("common.edit")}
              onPress={() => navigation.navigate("ModuleForm", params)}
            />
          )}
          <PrintButton content={() => ({ title, subtitle: durationText(module), sections })} />
        </Row>
      </Screen>
    );
  }
  return (
    <QueryState query={useCatalogue()}>
      {(catalogue) => {
        const module = catalogue.find(({ id }) => id === params.moduleId);
        return module ? show(module) : <NotFound />;
      }}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  number: { flexShrink: 0 },
});
