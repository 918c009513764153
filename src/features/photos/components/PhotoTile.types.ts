export type PhotoTileProps = {
  name: string;
  uri: string | null | undefined;
  /** The caption under the picture, with the classes of its ground and its text. */
  badge: { label: string; pill: string; text: string } | null;
  onPress: () => void;
};
