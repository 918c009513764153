import Lock from "lucide-react-native/icons/lock";
import { ROLE_NAMES } from "@/domain/people";
import { EmptyState } from "./EmptyState";

type ForRoleOnlyProps = { needs: "manager" | "admin"; message: string };

/** Stands for a screen that a link opened for someone without the role. */
export function ForRoleOnly({ needs, message }: ForRoleOnlyProps) {
  return <EmptyState icon={Lock} title={`${ROLE_NAMES[needs]}s only`} message={message} />;
}
