import { field, refusal } from "@cooperative-erp/domain";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { Platform } from "react-native";
import { object } from "yup";
import { AmountField, Button, DateField, FormProblems, SelectField, ToastHost } from "../../src/components";
import { useForm } from "../../src/features/forms/useForm";
import { chooseLanguage } from "../../src/i18n";

const schema = object({ amount: field.required(field.paise()), date: field.day(), months: field.integer(1, 24) });
const TERMS = [6, 12].map((value) => ({ value, label: `${value} months` }));

function PaymentForm({ onSubmit }) {
  const form = useForm({ schema, defaultValues: { date: "2026-04-05" }, onSubmit });
  return (
    <>
      <AmountField form={form} name="amount" label="Amount" />
      <DateField form={form} name="date" label="Date" />
      <SelectField form={form} name="months" label="Term" options={TERMS} />
      <FormProblems form={form} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const typeAmount = (text) => act(async () => fireEvent.changeText(screen.getByLabelText("Amount"), text));

afterEach(() => act(() => chooseLanguage("en")));

test("a form hands over what was typed as the domain's values", async () => {
  const onSubmit = jest.fn();
  render(<PaymentForm onSubmit={onSubmit} />);
  await typeAmount("Rs. 1,250.50");
  await act(async () => fireEvent(screen.getAllByLabelText("Term")[0], "valueChange", "12", 2));
  await press("Save");
  expect(onSubmit).toHaveBeenCalledWith({ amount: 125050, date: "2026-04-05", months: 12 });
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("Rs. 1,250.50");
});

test("unreadable text stays as typed, with a buzz and a message in the chosen language", async () => {
  const onSubmit = jest.fn();
  render(<PaymentForm onSubmit={onSubmit} />);
  await typeAmount("12,50");
  await press("Save");
  expect(screen.getByText(/Enter an amount of zero or more/)).toBeTruthy();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12,50");
  expect(notificationAsync).toHaveBeenCalledWith("error");
  expect(onSubmit).not.toHaveBeenCalled();
  await act(() => chooseLanguage("hi"));
  expect(screen.getByText(/शून्य या उससे अधिक राशि/)).toBeTruthy();
});

test("a refusal about a field that is not on screen is still shown, and does not block the next try", async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce(refusal("FORBIDDEN", "status"));
  render(<PaymentForm onSubmit={onSubmit} />);
  await typeAmount("100");
  await press("Save");
  expect(screen.getByText("Your role does not allow this.")).toBeTruthy();
  await press("Save");
  expect(onSubmit).toHaveBeenCalledTimes(2);
  expect(screen.queryByText("Your role does not allow this.")).toBeNull();
});

test("the phone's calendar fills the date", async () => {
  const picked = new Date(2026, 4, 9);
  render(<PaymentForm onSubmit={jest.fn()} />);
  if (Platform.OS === "android") {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, picked));
    await press("Open the calendar");
  } else {
    await press("Open the calendar");
    fireEvent(screen.UNSAFE_getByProps({ display: "inline" }), "valueChange", {}, picked);
    await press("Done");
  }
  expect(screen.getByLabelText("Date")).toHaveDisplayValue("09/05/2026");
});

test("a double tap acts once, and a failure is shown", async () => {
  const onPress = jest.fn(() => Promise.reject(refusal("OUT_OF_SCOPE")));
  render(
    <>
      <Button label="Send" onPress={onPress} />
      <ToastHost />
    </>,
  );
  fireEvent.press(screen.getByRole("button"));
  fireEvent.press(screen.getByRole("button"));
  await waitFor(() => expect(screen.getByText(/not assigned to you/)).toBeTruthy());
  expect(onPress).toHaveBeenCalledTimes(1);
});
