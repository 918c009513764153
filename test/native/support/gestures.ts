import { fireEvent, screen } from "@testing-library/react-native";
import { settle } from "./startPhone";

export async function tap(name, { role = "button", inside = screen } = {}) {
  fireEvent.press(inside.getByRole(role, { name }));
  await settle();
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
  }
}

export function expectShown(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeVisible();
}
