import { Asset } from "expo-asset";
import { File } from "expo-file-system";

const fileOf = async (asset) => new File((await Asset.fromModule(asset).downloadAsync()).localUri);

/** The content of a file bundled with the app; `asset` is what `require` gave for it. */
export const readAssetText = async (asset) => (await fileOf(asset)).text();

export const readAssetBytes = async (asset) => (await fileOf(asset)).bytes();
