import { Asset } from "expo-asset";

/** Skia's browser engine is 8 MB, so it is started by the first chart, and before Skia itself is imported. */
export async function loadSkia() {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb");
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(require("../../../generated/canvaskit.wasm")).uri });
  return import("@shopify/react-native-skia");
}
