import { formatAmount, newId } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AmountField,
  Button,
  Dialog,
  EmptyState,
  FormProblems,
  ListRow,
  QueryState,
  Row,
  Stack,
  TextField,
} from "../../components";
import { useForm } from "../../features/forms/useForm";
import { usePosts } from "../../features/hr/staff";
import { saveRecord, SyncMark } from "../../features/records";

/** Adds a post, or edits `post`. `onClose` is given the saved one. */
export function PostDialog({ post, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    table: "staff_posts",
    defaultValues: { id: newId(), ...post },
    onSubmit: async (values) => onClose(await saveRecord("staff_posts", values)),
  });
  return (
    <Dialog
      title={t(post?.id ? "tables.staff_posts" : "hr.posts.add")}
      onClose={() => onClose()}
      actions={<Button label={t("hr.posts.save")} onPress={form.submit} />}
    >
      <TextField form={form} name="name" hint={t("hr.posts.nameHint")} />
      <AmountField form={form} name="day_rate" hint={t("hr.posts.rateHint")} />
      <FormProblems form={form} />
    </Dialog>
  );
}

export function Posts() {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(null);
  return (
    <Stack gap="sm">
      <QueryState query={usePosts()}>
        {(posts) =>
          posts.length === 0 ? (
            <EmptyState icon="badge-account-outline" title={t("hr.posts.none")} message={t("hr.posts.noneHelp")} />
          ) : (
            posts.map((post) => (
              <ListRow
                key={post.id}
                icon="badge-account-outline"
                title={post.name}
                subtitle={t("hr.posts.perDay", { rate: formatAmount(post.day_rate) })}
                trailing={<SyncMark table="staff_posts" id={post.id} />}
                onPress={() => setEdited(post)}
              />
            ))
          )
        }
      </QueryState>
      <Row>
        <Button icon="plus" label={t("hr.posts.add")} onPress={() => setEdited({})} />
      </Row>
      {edited && <PostDialog post={edited} onClose={() => setEdited(null)} />}
    </Stack>
  );
}
