const nameOf = async (view, table, id) => (await view.get(table, id))?.name;
const joined = (...parts) => parts.filter(Boolean).join(" · ");

export const profilePresenters = {
  cbos: {
    title: (cbo) => cbo.name,
    route: (cbo) => ["CboProfile", { cboId: cbo.id }],
    formRoute: (cbo) => ["CboForm", { cboId: cbo.id }],
  },
  members: {
    title: async (member, { view }) => joined(member.name, await nameOf(view, "cbos", member.cbo_id)),
    route: (member) => ["MemberForm", { cboId: member.cbo_id, memberId: member.id }],
  },
  office_bearers: {
    title: async (bearer, { view, t }) =>
      joined(
        t(`values.${bearer.post}`),
        await nameOf(view, "members", bearer.member_id),
        await nameOf(view, "cbos", bearer.cbo_id),
      ),
    route: (bearer) => ["BearerForm", { cboId: bearer.cbo_id, bearerId: bearer.id }],
  },
  tasks: { title: (task) => task.title },
};
