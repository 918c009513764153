import { format } from "node:util";

// React records a stack for each element that it makes, and Jest makes every stack 100 calls deep.
Error.stackTraceLimit = 10;

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// Android's date and time dialogs, which open and then wait.
function mockPicker() {
  return { open: () => new Promise(() => {}), dismiss: async () => true };
}
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () =>
  mockPicker(),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () =>
  mockPicker(),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () =>
  mockPicker(),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () =>
  mockPicker(),
);

// Nothing is laid out under Jest, and a list with no size draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

// A warning would cover the screen of a development build, so it fails the test.
const complaints: string[] = [];
for (const level of ["warn", "error"] as const) {
  jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
}
afterEach(() => expect(complaints.splice(0)).toEqual([]));
