import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PrintButton } from "../../src/components/OutputButtons";
import "../../src/i18n";
import { printDocument } from "../../src/services/output/printer";
import { shareFile } from "../../src/services/output/shareFile";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  const disk = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return disk.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error("Already there");
      disk.set(this.uri, null);
    }
    write = (bytes) => disk.set(this.uri, bytes);
    bytes = async () => disk.get(this.uri);
    delete = () => [...disk.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => disk.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: "cache" } };
});

const content = { title: "गंगा <b>", landscape: true, sections: [] };

beforeEach(() => jest.resetAllMocks());

test("Print opens the phone's dialog on an A4 page", async () => {
  render(<PrintButton content={() => content} />);
  fireEvent.press(screen.getByRole("button", { name: "Print" }));
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const html = expect.stringContaining("<h1>गंगा &#60;b&#62;</h1>");
  expect(printAsync.mock.calls[0][0]).toMatchObject({ html, width: 842, height: 595, orientation: "landscape" });
});

test("closing the print dialog is no failure, but a fault is", async () => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" }).mockRejectedValueOnce(new Error("No printer"));
  await printDocument(content);
  await expect(printDocument(content)).rejects.toThrow("No printer");
});

test("Share PDF offers the page under its title, and keeps only the last shared file", async () => {
  const made = new File(Paths.cache, "made.pdf");
  made.write(Uint8Array.of(1, 2));
  printToFileAsync.mockResolvedValue({ uri: made.uri });
  render(<PrintButton content={() => content} />);
  fireEvent.press(screen.getByRole("button", { name: /^Share PDF/ }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.calls[0];
  expect([uri, options.mimeType]).toEqual(["cache/outbox/गंगा-b.pdf", "application/pdf"]);
  expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2));
  await shareFile("next.xlsx", Uint8Array.of(3), "application/zip");
  expect([made.exists, new File(uri).exists]).toEqual([false, false]);
});
