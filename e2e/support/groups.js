// Invented groups, set up through the API for specs and benches about their money.
import { newId } from "@cooperative-erp/domain";

const NAMES = "Asha Bimla Champa Durga Geeta Hema Indu Janki Kamla Lata Meena Nirmala Pushpa Radha Sita".split(" ");

export const newCbo = (type, name, more) => ({
  ...{ id: newId(), type, name, village: "Rampur", formation_date: "2020-01-01", savings_amount: 10_000 },
  ...more,
});

export async function createShg(client, { name = "Maa Durga SHG", size = 15, ...more } = {}) {
  const cbo = newCbo("SHG", name, more);
  const members = NAMES.slice(0, size).map((first, index) => ({
    id: newId(),
    cbo_id: cbo.id,
    name: `${first} Devi`,
    serial: index + 1,
  }));
  await client.save(["cbos", cbo], ...members.map((member) => ["members", member]));
  return { cbo, members };
}

/** Opens a profile by its address, which downloads the CBO. */
export const visitCbo = (page, cbo) => page.goto(`/app/cbos/${cbo.id}`);
