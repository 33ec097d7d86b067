import { newId } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, DateField, FormProblems, ListRow, Screen, Section, toast } from "../../components";
import { removeAfterAsking } from "../../features/books/removeAfterAsking";
import { useBookFacts } from "../../features/books/useBookFacts";
import { useOverdrawn } from "../../features/books/useOverdrawn";
import { joined, kindText, shortAmount } from "../../features/books/words";
import { useForm } from "../../features/forms/useForm";
import { saveRecord, today } from "../../features/records";
import { formatDay } from "../../i18n";
import { BooksGate } from "./BooksGate";
import { OverdrawnNotice, VoucherFields } from "./MoneyParts";

function EarlierVouchers({ vouchers, onOpen }) {
  const { t } = useTranslation();
  return (
    <Section title={t("books.earlierVouchers")}>
      {[...vouchers]
        .sort((left, right) => right.date.localeCompare(left.date))
        .map(({ id, kind, date, note, amount }) => (
          <ListRow
            key={id}
            title={kindText(kind)}
            subtitle={joined(formatDay(date), note)}
            trailing={shortAmount(amount)}
            onPress={() => onOpen(id)}
          />
        ))}
    </Section>
  );
}

function VoucherForm({ facts, navigation, params: { cboId, voucherId, kind, date } }) {
  const { t } = useTranslation();
  const [voucher] = useState(() => facts.vouchers.find(({ id }) => id === voucherId));
  const [defaultValues] = useState(
    () => voucher ?? { id: newId(), cbo_id: cboId, date: date ?? today(), kind, mode: "cash" },
  );
  const form = useForm({
    table: "vouchers",
    defaultValues,
    draftKey: `voucher/${cboId}/${voucherId ?? kind ?? "new"}`,
    async onSubmit(values) {
      await saveRecord("vouchers", values);
      toast.success(t("common.saved"));
      navigation.goBack();
    },
  });
  const overdrawn = useOverdrawn(facts, form);
  const open = (params) => navigation.push("Voucher", { cboId, ...params });
  const remove = async () => (await removeAfterAsking("vouchers", voucherId)) && navigation.goBack();
  const footer = (
    <>
      <FormProblems form={form} />
      <Button label={t(overdrawn.length > 0 ? "books.saveAnyway" : "common.save")} onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow subtitle={facts.cbo.name} footer={footer}>
      <Card>
        <DateField form={form} name="date" />
        <VoucherFields form={form} />
      </Card>
      <OverdrawnNotice overdrawn={overdrawn} onRecord={() => open({ kind: "grant", date: form.getValues("date") })} />
      {voucher && <Button variant="danger" icon="delete-outline" label={t("common.delete")} onPress={remove} />}
      {!voucher && facts.vouchers.length > 0 && (
        <EarlierVouchers vouchers={facts.vouchers} onOpen={(id) => open({ voucherId: id })} />
      )}
    </Screen>
  );
}

export function VoucherScreen({ navigation, route: { params } }) {
  return (
    <BooksGate cboId={params.cboId} query={useBookFacts(params.cboId)}>
      {(facts) => <VoucherForm key={params.voucherId} facts={facts} navigation={navigation} params={params} />}
    </BooksGate>
  );
}
