import { Screen } from "../../components";
import { useMemberFormData } from "../../features/profiles/useMemberForm";
import { ProfileFormGate } from "../profiles/ProfileFormParts";
import { EkycCard } from "./EkycCard";
import { FaceMatchCard } from "./FaceMatchCard";

export function EkycScreen({ navigation, route }) {
  const { cboId, memberId } = route.params;
  return (
    <ProfileFormGate cboId={cboId} query={useMemberFormData(cboId, memberId)} isFound={({ member }) => member}>
      {({ member, allowRealIds }) => (
        <Screen key={member.id} narrow subtitle={member.name}>
          <EkycCard {...{ member, allowRealIds, navigation }} />
          <FaceMatchCard {...{ member, navigation }} />
        </Screen>
      )}
    </ProfileFormGate>
  );
}
