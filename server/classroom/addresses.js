import { BlockList } from "node:net";

/** The private ranges that routers and phones' hotspots hand out, the likeliest first, and the machine itself. */
export const ROOM_NETWORKS = ["192.168.0.0/16", "10.0.0.0/8", "172.16.0.0/12", "127.0.0.0/8"];

function isWithin(network, address) {
  const [start, bits] = network.split("/");
  const range = new BlockList();
  range.addSubnet(start, Number(bits));
  return range.check(address);
}

/** Those of `addresses` that are on a room's network, the likeliest first. */
export const roomAddresses = (addresses) =>
  ROOM_NETWORKS.flatMap((network) => addresses.filter((address) => isWithin(network, address)));

/** This machine's IPv4 addresses that others can reach, from `os.networkInterfaces()`. */
export const outwardAddresses = (interfaces) =>
  Object.values(interfaces)
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
