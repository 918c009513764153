import { act, render, screen } from "@testing-library/react-native";
import { range } from "es-toolkit/math";
import { createRef } from "react";
import { CardList } from "@/ui/CardList";
import { Text } from "@/ui/Text";
import { settle } from "../support/startPhone";

const TALLER = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 180 } } };

const listOf = (length, props = {}) => (
  <CardList
    data={range(length).map((index) => ({ id: `Row ${index}` }))}
    renderItem={({ item }) => <Text>{item.id}</Text>}
    {...props}
  />
);

function sizeReporterOf(words) {
  let view = screen.getByText(words);
  while (!view.props.onLayout) view = view.parent;
  return view.props.onLayout;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ["a list", {}],
  ["a list that its screen scrolls", { ref: createRef() }],
])("%s survives a row's size arriving after the row has gone", async (_name, props) => {
  render(listOf(5, props));
  await settle();
  const reportSize = sizeReporterOf("Row 4");
  screen.rerender(listOf(2, props));
  act(() => reportSize(TALLER));
  expect(screen.getAllByText(/^Row/)).toHaveLength(2);
});

test("a row that grows has its list laid out again", async () => {
  const onCommitLayoutEffect = jest.fn();
  render(listOf(5, { onCommitLayoutEffect }));
  await settle();
  onCommitLayoutEffect.mockClear();
  act(() => sizeReporterOf("Row 4")(TALLER));
  expect(onCommitLayoutEffect).toHaveBeenCalled();
});
