import type { ReactNode } from "react";

export type QuickRadioProps = {
  label: string;
  chosen: boolean;
  onPress: () => void;
  className: string;
  children: ReactNode;
};
