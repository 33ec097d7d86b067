export const loadSkia = () => import("@shopify/react-native-skia");
