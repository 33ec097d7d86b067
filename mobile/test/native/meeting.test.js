import { fireEvent, render, screen } from "@testing-library/react-native";
import { MeetingForm } from "../../src/screens/meetings/MeetingForm";

const mockDrawnRows = [];
const mockKept = new Map();

jest.mock("../../src/screens/meetings/PartyRow", () => {
  const { PartyRow } = jest.requireActual("../../src/screens/meetings/PartyRow");
  return {
    PartyRow(props) {
      mockDrawnRows.push(props.name);
      return PartyRow(props);
    },
  };
});
jest.mock("../../src/features/documents/fields/ResolutionField", () => ({ ResolutionField: () => null }));
jest.mock("../../src/features/records", () => ({
  localValues: {
    get: async (key) => mockKept.get(key),
    set: async (key, value) => mockKept.set(key, JSON.parse(JSON.stringify(value))),
    remove: async (key) => mockKept.delete(key),
  },
}));
jest.mock("@react-navigation/native", () => ({
  ...jest.requireActual("@react-navigation/native"),
  useNavigation: () => ({}),
}));

const cbo = { id: "shg", type: "SHG", name: "Maa Durga", village: "Rampur", savings_amount: 10_000 };

async function openSheet(names, showDues = true) {
  const parties = names.map((name) => ({ id: name.toLowerCase(), name }));
  const facts = { cbo, parties, meetings: [], parentMeetings: [], loans: [], repayments: [], vouchers: [] };
  render(<MeetingForm data={{ facts, day: "2026-04-10", representatives: [] }} showDues={showDues} />);
  await screen.findByText("Review");
}

beforeEach(() => mockKept.clear());

test("typing in a cell draws that row and the totals, and no other row", async () => {
  await openSheet(["Asha", "Bimla", "Champa"]);
  mockDrawnRows.length = 0;
  for (const typed of ["2", "25", "250"]) fireEvent.changeText(screen.getByLabelText("Savings: Bimla"), typed);
  expect(await screen.findByText("₹250")).toBeTruthy();
  expect([...new Set(mockDrawnRows)]).toEqual(["Bimla"]);
});

test("a draft keeps the day that it was begun on, and takes in a member added since", async () => {
  await openSheet(["Asha"]);
  fireEvent.changeText(screen.getByLabelText("Savings: Asha"), "50");
  expect(mockKept.get("meeting/shg/new").begun_on).toBe("2026-04-10");
  screen.unmount();

  await openSheet(["Asha", "Bimla"]);
  await screen.findByDisplayValue("50");
  fireEvent.press(screen.getByText("All present, all paid as due"));
  expect(await screen.findByText("₹150")).toBeTruthy();
  expect(screen.getByText("2/2")).toBeTruthy();
});

test("in a test, no due is shown or filled in", async () => {
  await openSheet(["Asha"], false);
  fireEvent.press(screen.getByText("All present"));
  expect(await screen.findByText("1/1")).toBeTruthy();
  expect(screen.queryByText(/₹100/)).toBeNull();
});
