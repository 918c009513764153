export type DateTimeFieldProps = {
  label: string;
  /** A date is YYYY-MM-DD and a time is HH:mm. Neither has a timezone. */
  mode: "date" | "time";
  /** Empty until one is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** The latest date on offer. */
  max?: string;
  error?: string | null;
};
