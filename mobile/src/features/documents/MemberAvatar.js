import { Image } from "react-native";
import { Avatar } from "../../components";
import { useThumbnail } from "./Thumbnail";

/** A member's photo if this device has it, and otherwise her initial. */
export function MemberAvatar({ member, size = 40 }) {
  const uri = useThumbnail(member.photo_doc_id);
  if (!uri) return <Avatar name={member.name} size={size} />;
  return <Image aria-hidden source={{ uri }} style={{ width: size, height: size, borderRadius: size / 2 }} />;
}
