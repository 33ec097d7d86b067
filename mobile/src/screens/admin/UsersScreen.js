import { field, foldName, ROLES } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import {
  Avatar,
  Button,
  CheckField,
  Chip,
  ChoiceField,
  List,
  ListRow,
  PhoneField,
  Screen,
  SearchBox,
  SelectField,
  TextField,
} from "../../components";
import { saveAccount, useAccounts } from "../../features/admin/api";
import { blockOptions, useNamedRows } from "../../features/admin/places";
import { useSession } from "../../features/session";
import { FormDialog } from "./FormDialog";

const schema = object({
  name: field.required(field.text()),
  phone: field.required(field.phone()),
  role: field.required(field.oneOf(ROLES)),
  block_id: field.required(field.id()),
});

function UserDialog({ user, places, onClose }) {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={t(user.id ? "admin.users.edit" : "admin.users.add")}
      schema={schema}
      defaultValues={user}
      draftKey={`user/${user.id ?? "new"}`}
      save={(values) => saveAccount(user.id, values)}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" label={t("admin.users.name")} autoCapitalize="words" />
          <PhoneField form={form} name="phone" label={t("admin.users.phone")} />
          <ChoiceField
            form={form}
            name="role"
            label={t("admin.users.role")}
            options={ROLES.map((value) => ({ value, label: t(`values.${value}`) }))}
          />
          {user.id ? (
            <>
              <SelectField form={form} name="block_id" label={t("admin.levels.block")} options={blockOptions(places)} />
              <CheckField
                form={form}
                name="active"
                label={t("admin.users.active")}
                hint={t("admin.users.activeHint")}
              />
            </>
          ) : null}
        </>
      )}
    </FormDialog>
  );
}

export function UsersScreen() {
  const { t } = useTranslation();
  const query = useAccounts();
  const places = useNamedRows("places").data ?? [];
  const blockId = useSession((state) => state.blockId);
  const [search, setSearch] = useState(null);
  const [editing, setEditing] = useState(null);

  const renderUser = (user) => (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={`${t(`values.${user.role}`)} · ${user.phone}`}
      trailing={user.active ? null : <Chip label={t("admin.users.inactive")} />}
      onPress={() => setEditing(user)}
    />
  );
  const add = () => setEditing({ role: "trainee", block_id: blockId });
  return (
    <Screen
      scroll={false}
      subtitle={places.find(({ id }) => id === blockId)?.name}
      footer={<Button icon="plus" label={t("admin.users.add")} onPress={add} />}
    >
      <List
        query={query}
        data={query.data?.filter(({ name, phone }) => foldName(`${name} ${phone}`).includes(foldName(search)))}
        header={<SearchBox label={t("admin.users.search")} value={search} onChange={setSearch} />}
        renderItem={renderUser}
        onRefresh={query.reload}
        empty={{ icon: "account-search-outline", title: t("admin.users.empty"), message: t("admin.users.emptyHint") }}
      />
      {editing && <UserDialog user={editing} places={places} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
