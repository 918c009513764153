import { router, type Href } from "expo-router";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { Button } from "@/ui/Button";

type ImportLinkProps = { href: Href };

export function ImportLink({ href }: ImportLinkProps) {
  return (
    <Button
      variant="link"
      icon={FileSpreadsheet}
      label="Import or export"
      className="-mt-2"
      onPress={() => router.navigate(href)}
    />
  );
}
