export type QuickTextProps = {
  /** The longest text that it will show. The web build keeps room for it. */
  widest: string;
  className: string;
  testID?: string;
  children: string;
};
