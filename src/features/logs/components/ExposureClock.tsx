import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { localDate } from "@/domain/calendar";
import { exposureIfFlagged, exposureText, type Exposure } from "@/domain/exposure";
import type { ReadingSubject } from "@/domain/readingEntry";
import type { Store } from "@/domain/store";
import { useNow } from "@/stores/useDeviceStore";
import { useAnnouncement } from "@/ui/announce";
import { Text } from "@/ui/Text";
import { COLOURS } from "@/ui/theme";
import { useReadingsAround } from "../hooks/useEpisode";

type FourHourWarningProps = { running: boolean };

export function FourHourWarning({ running }: FourHourWarningProps) {
  const warning = running
    ? "4 hours or more: its food may be unsafe. Probe it, and discard it if in doubt."
    : "Its food may have been unsafe for 4 hours or more.";
  useAnnouncement(warning);
  return (
    <View role="alert" className="flex-row items-center gap-2 rounded-lg bg-red-700 px-3 py-2">
      <TriangleAlert size={20} color={COLOURS.white} />
      <Text className="flex-1 text-sm font-semibold text-white">{warning}</Text>
    </View>
  );
}

type ExposureClockProps = { exposure: Exposure; running: boolean };

export function ExposureClock({ exposure, running }: ExposureClockProps) {
  return (
    <View className="gap-1">
      <Text className="text-sm text-gray-900">
        {exposureText(exposure, running ? "ago" : "earlier")}
      </Text>
      {exposure.overLimit && <FourHourWarning running={running} />}
    </View>
  );
}

type TypedExposureProps = {
  store: Store;
  subject: ReadingSubject;
  /** The day of the reading that is being corrected. */
  date: string | undefined;
};

/** The clock of a flag that is still being typed. */
export function TypedExposure({ store, subject, date }: TypedExposureProps) {
  const now = useNow();
  const { equipmentId, correctsId } = subject;
  const day = date ?? localDate(now, store.timezone);
  const { readings, loading } = useReadingsAround(store, equipmentId, day);
  if (loading) return null;
  return (
    <ExposureClock exposure={exposureIfFlagged(readings, correctsId, now)} running={!correctsId} />
  );
}
