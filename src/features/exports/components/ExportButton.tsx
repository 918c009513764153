import FileDown from "lucide-react-native/icons/file-down";
import { View } from "react-native";
import { grouped } from "@/domain/wording";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { ProgressBar } from "@/ui/ProgressBar";
import { useExport } from "../hooks/useExport";

type ExportButtonProps = { label: string; work: Parameters<typeof useExport>[0] };

/** Starts an export, and shows its progress, Cancel and any failure beneath it. */
export function ExportButton({ label, work }: ExportButtonProps) {
  const { busy, error, progress, run, cancel } = useExport(work);
  const { done = 0, total = 0, unit } = progress ?? {};
  return (
    <View className="gap-2">
      <Button variant="secondary" icon={FileDown} label={label} busy={busy} onPress={run} />
      {busy && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Hint>
              {total > 0 ? `${grouped(done)} of ${grouped(total)} ${unit}` : "Preparing…"}
            </Hint>
            <ProgressBar label="Export progress" percent={total > 0 ? (100 * done) / total : 0} />
          </View>
          <Button variant="link" label="Cancel" spokenLabel="Cancel export" onPress={cancel} />
        </View>
      )}
      <Notice message={error?.message} />
    </View>
  );
}
