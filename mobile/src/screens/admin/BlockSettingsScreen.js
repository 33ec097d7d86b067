import { useTranslation } from "react-i18next";
import { Card, QueryState, Screen, SelectBox, SwitchBox, toast } from "../../components";
import { workInBlock } from "../../features/admin/api";
import { blockOptions, useNamedRows } from "../../features/admin/places";
import { saveRecord, useLiveQuery } from "../../features/records";
import { useSession } from "../../features/session";
import { errorText } from "../../i18n";

const showFailure = (error) => toast.error(errorText(error));

export function BlockSettingsScreen() {
  const { t } = useTranslation();
  const blockId = useSession((state) => state.blockId);
  const query = useNamedRows("places");
  const settings = useLiveQuery((view) => view.get("block_settings", blockId), [blockId]).data;
  const allow = (allow_real_ids) =>
    saveRecord("block_settings", { ...settings, id: blockId, allow_real_ids }).catch(showFailure);
  return (
    <Screen narrow>
      <QueryState query={query}>
        {(places) => (
          <>
            <Card title={t("admin.block.current", { name: places.find(({ id }) => id === blockId)?.name })}>
              <SwitchBox
                label={t("fields.block_settings.allow_real_ids")}
                hint={t("admin.block.realIdsHint")}
                value={Boolean(settings?.allow_real_ids)}
                onChange={allow}
              />
            </Card>
            <Card>
              <SelectBox
                label={t("admin.block.switch")}
                options={blockOptions(places).filter(({ value }) => value !== blockId)}
                value={null}
                onChange={(id) => id && workInBlock(id).catch(showFailure)}
              />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
