export type QuickRadioProps = {
  label: string;
  chosen: boolean;
  onPress: () => void;
  className: string;
  textClassName: string;
  children: string;
};
