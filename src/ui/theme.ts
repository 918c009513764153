/** For what takes a colour and not a class: icons, charts, the tab bar. Tailwind's values. */
export const COLOURS = {
  ink: "#1f2937",
  muted: "#4b5563",
  hint: "#6b7280",
  line: "#e5e7eb",
  surface: "#f3f4f6",
  white: "#ffffff",
  accent: "#1d4ed8",
} as const;

/** Each meaning's tints. Every text colour has a contrast of 4.5 on the tints beside it. */
export const TONES = {
  neutral: {
    card: "bg-gray-100",
    pill: "bg-gray-200",
    border: "border-gray-300",
    text: "text-gray-700",
    icon: "#374151",
  },
  info: {
    card: "bg-blue-50",
    pill: "bg-blue-100",
    border: "border-blue-400",
    text: "text-blue-700",
    icon: "#1d4ed8",
  },
  good: {
    card: "bg-green-50",
    pill: "bg-green-100",
    border: "border-green-400",
    text: "text-green-800",
    icon: "#15803d",
  },
  warn: {
    card: "bg-amber-50",
    pill: "bg-amber-100",
    border: "border-amber-400",
    text: "text-amber-800",
    icon: "#b45309",
  },
  bad: {
    card: "bg-red-50",
    pill: "bg-red-100",
    border: "border-red-400",
    text: "text-red-700",
    icon: "#b91c1c",
  },
} as const;

export type Tone = keyof typeof TONES;

/** The centred column that screens keep to on a wide display. */
export const columnClass = (wide = false) =>
  `w-full self-center ${wide ? "max-w-6xl" : "max-w-[50rem]"}`;

/** How many times larger a phone's setting can make text. */
export const LARGEST_TEXT = 2;
