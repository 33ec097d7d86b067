import { DOCUMENT_KINDS, isSupervising, OWNER_TABLES } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Grid, Row, SearchBox, Segmented, SelectBox, Stack } from "../../components";
import { SHOWS } from "../../features/documents/library";
import { kindName } from "../../features/documents/words";
import { useUser } from "../../features/session";

const ANY = "all";

/** `cbos` is given only where the list is not already one CBO's. */
export function DocumentFilters({ browser, cbos }) {
  const { t } = useTranslation();
  const user = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const { chosen, filterBy } = browser;
  const count = [chosen.kind, chosen.cboId, chosen.ownerType, chosen.show].filter(Boolean).length;
  const choice = (name, values, labelOf, anyLabel = t("common.all")) => ({
    options: [{ value: ANY, label: anyLabel }, ...values.map((value) => ({ value, label: labelOf(value) }))],
    value: chosen[name] ?? ANY,
    onChange: (value) => filterBy(name)(value === ANY ? undefined : value),
  });
  const shows = Object.keys(SHOWS).filter((show) => show !== ANY && (show !== "deleted" || isSupervising(user)));
  const showName = (show) => t(`documents.browse.shows.${show}`);
  const cboNames = new Map(cbos?.map((cbo) => [cbo.id, cbo.name]));

  return (
    <Stack gap="sm">
      <Row>
        <Stack grow>
          <SearchBox label={t("documents.browse.search")} value={chosen.search} onChange={filterBy("search")} />
        </Stack>
        <Button
          compact
          variant="secondary"
          icon={isOpen ? "chevron-up" : "filter-variant"}
          label={t(count ? "documents.browse.filtersOn" : "documents.browse.filters", { count })}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Row>
      {isOpen && (
        <Card>
          <Segmented label={t("documents.browse.kind")} {...choice("kind", Object.keys(DOCUMENT_KINDS), kindName)} />
          <Grid minWidth={220}>
            {cbos && (
              <SelectBox
                label={t("documents.browse.cbo")}
                {...choice("cboId", [...cboNames.keys()], (id) => cboNames.get(id), t("documents.browse.allCbos"))}
              />
            )}
            {!browser.filters.ownerId && (
              <SelectBox
                label={t("documents.browse.owner")}
                {...choice("ownerType", Object.keys(OWNER_TABLES), (type) => t(`documents.owners.${type}`))}
              />
            )}
            <SelectBox label={t("documents.browse.show")} {...choice("show", shows, showName, showName(ANY))} />
          </Grid>
        </Card>
      )}
    </Stack>
  );
}
