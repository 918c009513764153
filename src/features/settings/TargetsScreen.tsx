import { editTargets, targetsByLane, targetsSchema } from "@/domain/chainSettings";
import { LANE_NAMES, LANES, type TimerTarget } from "@/domain/timing";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { callServer } from "@/services/callServer";
import { useTimerTargetsStore } from "@/stores/chainMirrors";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { adminOnly } from "./adminOnly";
import { NumberField } from "./components/NumberField";
import { SaveFooter } from "./components/SaveFooter";
import { useEditForm } from "./hooks/useEditForm";

const TITLE = "Timer targets";

const parseSeconds = (text: string) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);
const inMinutes = (seconds: number) =>
  `${Math.floor(seconds / 60)} min${seconds % 60 ? ` ${seconds % 60} s` : ""}`;

function TargetsForm({ targets }: { targets: TimerTarget[] }) {
  const { control, saving } = useEditForm(
    targetsSchema,
    targetsByLane(targets),
    (edit) => callServer(editTargets, edit),
    "Targets saved",
  );
  return (
    <PushedScreen title={TITLE} footer={<SaveFooter label="Save targets" saving={saving} />}>
      <Hint>
        These apply in every store from now on. Past timings keep the target that they had.
      </Hint>
      {LANES.map((lane) => (
        <NumberField
          key={lane}
          control={control}
          name={lane}
          label={`${LANE_NAMES[lane]} (seconds)`}
          parse={parseSeconds}
          show={String}
          hint={inMinutes}
        />
      ))}
    </PushedScreen>
  );
}

export const TargetsScreen = adminOnly(function TargetsLoader() {
  const targets = useTimerTargetsStore((mirror) => mirror.records);
  return targets.length > 0 ? <TargetsForm targets={targets} /> : <AwaitingScreen title={TITLE} />;
});
