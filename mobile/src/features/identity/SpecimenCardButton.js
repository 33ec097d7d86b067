import { SPECIMEN_CARDS } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Body, Button, Caption, Card, Chip, Dialog, Grid, Heading, Row, Stack } from "../../components";

const spaced = (digits) => digits.replace(/(\d{4})(?=\d)/g, "$1 ");

function SpecimenCard({ card, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} gap="xs">
      <Row>
        <Avatar icon="card-account-details-outline" tone={card.always_fails ? "danger" : "info"} />
        <Stack grow gap="none">
          <Body bold>{card.name}</Body>
          <Caption>{t("specimens.born", { year: card.birth_year })}</Caption>
        </Stack>
      </Row>
      <Heading role={undefined} aria-level={undefined}>
        {spaced(card.id_number)}
      </Heading>
      {card.always_fails && <Chip tone="danger" label={t("specimens.alwaysFails")} />}
    </Card>
  );
}

/** Opens the specimen ID cards, and gives `onPick` the `{ id_number, name, birth_year }` of the one chosen. */
export function SpecimenCardButton({ onPick, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function pick(card) {
    setOpen(false);
    onPick(card);
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="card-account-details-outline"
        label={t("specimens.pick")}
        onPress={() => setOpen(true)}
        {...props}
      />
      {isOpen && (
        <Dialog wide title={t("specimens.title")} onClose={() => setOpen(false)}>
          <Caption>{t("specimens.about")}</Caption>
          <Grid minWidth={240}>
            {SPECIMEN_CARDS.map((card) => (
              <SpecimenCard key={card.id_number} card={card} onPress={() => pick(card)} />
            ))}
          </Grid>
        </Dialog>
      )}
    </>
  );
}
