import { childrenOf, holderOf, indexById, inRegisterOrder, isSameSet, POSTS, sortBy } from "@cooperative-erp/domain";
import { today, useLiveQuery } from "../records";

export const useCbo = (cboId) => useLiveQuery((view) => view.get("cbos", cboId), [cboId]);

/** Whoever was chosen to speak for a CBO in its parent, or else its president. */
async function loadRepresentative(view, cbo) {
  const chosen = cbo.representative_id && (await view.get("members", cbo.representative_id));
  if (chosen && !chosen.left_on) return chosen;
  const president = holderOf(await view.list("office_bearers", cbo.id), "president", today());
  return president && view.get("members", president.member_id);
}

async function loadMemberCbos(view, cbo) {
  if (cbo.type === "SHG") return [];
  const children = sortBy(childrenOf(await view.list("cbos"), cbo.id), ({ name }) => name);
  return Promise.all(
    children.map(async (child) => ({ ...child, representative: await loadRepresentative(view, child) })),
  );
}

/** A CBO with its parent, members and office bearers. Each bearer carries her `member`, and her SHG's name if it differs. */
async function loadProfile(view, cbo) {
  const bearers = await view.list("office_bearers", cbo.id);
  const members = inRegisterOrder(await view.list("members", cbo.id));
  const holders = indexById(
    await view.getMany(
      "members",
      bearers.map(({ member_id }) => member_id),
    ),
  );
  const shgs = indexById(
    await view.getMany(
      "cbos",
      [...holders.values()].map(({ cbo_id }) => cbo_id),
    ),
  );
  const withHolder = (bearer) => {
    const member = holders.get(bearer.member_id);
    return { ...bearer, member, shg: member?.cbo_id === cbo.id ? undefined : shgs.get(member?.cbo_id)?.name };
  };
  return {
    cbo,
    parent: cbo.parent_id ? await view.get("cbos", cbo.parent_id) : undefined,
    representative: await loadRepresentative(view, cbo),
    members,
    memberCbos: await loadMemberCbos(view, cbo),
    bearers: sortBy(
      bearers,
      ({ post }) => POSTS.indexOf(post),
      ({ from }) => from,
    ).map(withHolder),
  };
}

export const useProfile = (cbo) => useLiveQuery((view) => loadProfile(view, cbo), [cbo], { keepData: true });

/** The other SHG on this device, if any, where someone has the same ID number. */
export const useSameIdElsewhere = (cbo, hash) =>
  useLiveQuery(
    async (view) => {
      if (!hash) return undefined;
      const others = (await view.list("members")).filter(
        (member) => member.id_number_hash === hash && member.cbo_id !== cbo.id && !member.left_on,
      );
      const shgs = await view.getMany(
        "cbos",
        others.map(({ cbo_id }) => cbo_id),
      );
      return shgs.find((shg) => isSameSet(shg, cbo));
    },
    [cbo, hash],
  ).data;
