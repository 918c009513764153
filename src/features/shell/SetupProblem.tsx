import Wrench from "lucide-react-native/icons/wrench";
import { EmptyState } from "@/ui/EmptyState";

type SetupProblemProps = { message: string };

export function SetupProblem({ message }: SetupProblemProps) {
  return <EmptyState icon={Wrench} title="Linewalk is not set up" message={message} />;
}
