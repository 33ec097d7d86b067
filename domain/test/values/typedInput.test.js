import fc from "fast-check";
import { describe, expect, test } from "vitest";
import * as domain from "../../src/index.js";

const { amountAsTyped, dayAsTyped, daysAfter, formatAmount, MAX_PAISE, withCheckDigit } = domain;
const { parseAmount, parseDate, parseIdNumber, parsePhone } = domain;
const SEED = { seed: 20270106 };

/** `readings` maps each right reading to the ways people type it. */
function reads(parse, readings, unreadable) {
  test.each(readings.flatMap(([value, ...texts]) => texts.map((text) => [text, value])))("%j is %j", (text, value) =>
    expect(parse(text)).toBe(value),
  );
  test.each([...unreadable, "", " ", null, undefined])("%j is unreadable", (text) => expect(parse(text)).toBeNull());
}

describe("amounts", () => {
  reads(
    parseAmount,
    [
      [10000, "100", "१००", "Rs. 100/-", "rs100", "INR 100", "100 रुपये", "रु. १००", "100.", "100.00", "₹\u00a0100"],
      [15000000, "1,50,000", "150,000"],
      [106619, "₹ 1,066.19"],
      [5000, "Rs. 50/-", "50 /-", "50 Rs"],
      [2050, " 20.5 "],
      [50, ".5", "0.50"],
      [0, "0"],
    ],
    ["-5", "−5", "10.999", "12,50", "1,2,3", "0,500", "1e3", "0x10", "1 00", ".", "Rs.", "99999999999999999999"],
  );

  test("whatever is shown reads back to the same paise", () =>
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_PAISE }), (paise) => {
        expect(parseAmount(formatAmount(paise))).toBe(paise);
        expect(parseAmount(amountAsTyped(paise))).toBe(paise);
      }),
      SEED,
    ));

  test("are shown in lakhs, and never from a fraction of a paisa", () => {
    expect([12345650, 5, -10000].map(formatAmount)).toEqual(["₹1,23,456.50", "₹0.05", "-₹100.00"]);
    expect(() => formatAmount(0.5)).toThrow(TypeError);
  });
});

describe("dates", () => {
  reads(
    parseDate,
    [
      ["2026-04-05", "05/04/2026", "5-4-2026", "5.4.26", "2026-04-05", "०५/०४/२०२६", "05042026", "5 / 4 / 2026"],
      ["2026-04-05", "5 Apr 2026", "5th April, 2026", "05-APR-26", "Apr 5, 2026", "5 अप्रैल 2026", "05/04/2026 0:00"],
      ["2026-02-09", "9 फ़रवरी 2026"],
      ["2026-09-01", "1 Sept 2026"],
      ["1984-03-12", "12/03/84"],
    ],
    ["31/02/2026", "04/25/2026", "29/02/2027", "5 Ju 2026", "5/4", "1979", "5/4/202", "tomorrow"],
  );

  test("a two-digit birth year is not in the future", () =>
    expect(parseDate("1/1/45", { latestYear: 2027 })).toBe("1945-01-01"));

  test("any day reads back as it is shown", () =>
    fc.assert(
      fc.property(fc.nat(50_000), (count) => {
        const day = daysAfter("1930-01-01", count);
        expect(parseDate(dayAsTyped(day))).toBe(day);
      }),
      SEED,
    ));

  test("the day turns at midnight in India", () => {
    expect(domain.dayAt(Date.UTC(2027, 0, 5, 18, 29))).toBe("2027-01-05");
    expect(domain.dayAt(Date.UTC(2027, 0, 5, 18, 30))).toBe("2027-01-06");
  });
});

describe("mobile numbers", () => {
  reads(
    parsePhone,
    [
      ["9876543210", "98765 43210", "+91-9876543210", "09876543210", "919876543210", "(+91) ९८७६५ ४३२१०"],
      ["9198765432", "9198765432"],
    ],
    ["12345", "5876543210", "+1 9876543210", "9.87654E+09"],
  );
});

describe("ID numbers", () => {
  reads(
    parseIdNumber,
    [
      ["999941057058", "9999 4105 7058", "९९९९४१०५७०५८"],
      ["999971658847", "9999-7165-8847"],
    ],
    ["999941057059", "999941057085", "99994105705"],
  );

  test("any one wrong digit is caught", () =>
    fc.assert(
      fc.property(fc.stringMatching(/^\d{11}$/), fc.nat(11), fc.integer({ min: 1, max: 9 }), (start, place, shift) => {
        const digits = [...withCheckDigit(start)];
        expect(parseIdNumber(digits.join(""))).not.toBeNull();
        digits[place] = (Number(digits[place]) + shift) % 10;
        expect(parseIdNumber(digits.join(""))).toBeNull();
      }),
      SEED,
    ));
});
