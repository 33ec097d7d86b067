import { Asset } from "expo-asset";

async function fetchAsset(asset) {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  return response;
}

export const readAssetText = async (asset) => (await fetchAsset(asset)).text();

export const readAssetBytes = async (asset) => new Uint8Array(await (await fetchAsset(asset)).arrayBuffer());
