import { formatAmount, newId } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AmountField, Button, CheckField, Chip, List, ListRow, NumberField, Screen, TextField } from "../../components";
import { useNamedRows } from "../../features/admin/places";
import { saveRecord } from "../../features/records";
import { syncNow } from "../../features/sync";
import { FormDialog } from "./FormDialog";

function ProductDialog({ product, onClose }) {
  const { t } = useTranslation();
  const isNew = !product.name;
  return (
    <FormDialog
      title={t(isNew ? "admin.products.add" : "tables.loan_products")}
      table="loan_products"
      defaultValues={product}
      draftKey={`product/${isNew ? "new" : product.id}`}
      save={(values) => saveRecord("loan_products", values)}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" />
          <NumberField form={form} name="rate_pct" hint={isNew ? null : t("admin.products.changeHint")} />
          <AmountField form={form} name="max_amount" />
          <NumberField form={form} name="max_term_months" />
          {!isNew && <CheckField form={form} name="retired" hint={t("admin.products.retiredHint")} />}
        </>
      )}
    </FormDialog>
  );
}

export function LoanProductsScreen() {
  const { t } = useTranslation();
  const query = useNamedRows("loan_products");
  const [editing, setEditing] = useState(null);

  const renderProduct = (product) => (
    <ListRow
      icon="hand-coin-outline"
      title={product.name}
      subtitle={t("admin.products.terms", {
        rate: product.rate_pct,
        amount: formatAmount(product.max_amount),
        months: product.max_term_months,
      })}
      trailing={product.retired ? <Chip label={t("admin.retired")} /> : null}
      onPress={() => setEditing(product)}
    />
  );
  return (
    <Screen
      scroll={false}
      footer={<Button icon="plus" label={t("admin.products.add")} onPress={() => setEditing({ id: newId() })} />}
    >
      <List
        query={query}
        renderItem={renderProduct}
        onRefresh={syncNow}
        empty={{ icon: "hand-coin-outline", title: t("admin.products.empty") }}
      />
      {editing && <ProductDialog product={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
