import CalendarX from "lucide-react-native/icons/calendar-x";
import { EmptyState } from "@/ui/EmptyState";
import { ForRoleOnly } from "@/ui/ForRoleOnly";
import { Unavailable } from "@/ui/Unavailable";
import type { ReportLoad } from "../hooks/useReport";

type NoReportProps = { load: ReportLoad };

export function NoReport({ load: { problem, error } }: NoReportProps) {
  if (!problem) return <Unavailable error={error} />;
  return <EmptyState icon={CalendarX} title="Choose another range" message={problem} />;
}

export function ManagersOnly() {
  return (
    <ForRoleOnly
      needs="manager"
      message="Reports are for managers and admins. Ask your admin if you need them."
    />
  );
}
