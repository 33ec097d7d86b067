import { Image } from "react-native";
import logo from "../../assets/logo.png";

export const Logo = ({ size }) => (
  <Image aria-hidden source={logo} style={{ width: size, height: size, borderRadius: size / 2 }} />
);
