import { field, levelWithin, placeTrail } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import {
  Button,
  CheckField,
  Chip,
  IconButton,
  List,
  ListRow,
  Row,
  Screen,
  Stack,
  Tabs,
  TextField,
} from "../../components";
import { savePlace } from "../../features/admin/api";
import { useNamedRows } from "../../features/admin/places";
import { syncNow } from "../../features/sync";
import { FormDialog } from "./FormDialog";

const schema = object({ name: field.required(field.text()) });

function PlaceDialog({ place, onClose }) {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={place.id ? t("admin.places.edit", { name: place.name }) : t(`admin.places.add.${place.level}`)}
      schema={schema}
      defaultValues={{ name: place.name, retired: Boolean(place.retired) }}
      draftKey={`place/${place.id ?? `in/${place.parent_id}`}`}
      save={(values) => savePlace(place, values)}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField autoFocus form={form} name="name" label={t("admin.places.name")} autoCapitalize="words" />
          {place.id ? (
            <CheckField form={form} name="retired" label={t("admin.retired")} hint={t("admin.places.retiredHint")} />
          ) : null}
        </>
      )}
    </FormDialog>
  );
}

export function PlacesScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useNamedRows("places");
  const [editing, setEditing] = useState(null);
  const trail = placeTrail(query.data ?? [], route.params?.within);
  const parent = trail.at(-1);
  const level = levelWithin(parent) ?? "village";
  const open = (within) => navigation.setParams({ within: within || undefined });

  const renderPlace = (place) => (
    <Row>
      <Stack grow>
        <ListRow
          title={place.name}
          subtitle={t(`admin.levels.${place.level}`)}
          trailing={place.retired ? <Chip label={t("admin.retired")} /> : null}
          onPress={levelWithin(place) && (() => open(place.id))}
        />
      </Stack>
      <IconButton
        icon="pencil-outline"
        label={t("admin.places.edit", { name: place.name })}
        onPress={() => setEditing(place)}
      />
    </Row>
  );
  const steps = [
    { value: "", label: t("admin.places.all") },
    ...trail.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const footer = (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        label={t("admin.import.title")}
        onPress={() => navigation.navigate("PlaceImport")}
      />
      <Button
        grow
        icon="plus"
        label={t(`admin.places.add.${level}`)}
        onPress={() => setEditing({ level, parent_id: parent?.id })}
      />
    </Row>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <List
        query={query}
        data={query.data?.filter((place) => (place.parent_id ?? undefined) === parent?.id)}
        header={<Tabs label={t("admin.places.title")} options={steps} value={parent?.id ?? ""} onChange={open} />}
        renderItem={renderPlace}
        onRefresh={syncNow}
        empty={{ icon: "map-marker-outline", title: t("admin.places.empty"), message: t("admin.places.emptyHint") }}
      />
      {editing && <PlaceDialog place={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
