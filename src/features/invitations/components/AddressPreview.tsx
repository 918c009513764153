import { View } from "react-native";
import { LIMITS } from "@/domain/limits";
import { isAddress } from "@/domain/pastedAddresses";
import { Pill } from "@/ui/Pill";

type AddressPreviewProps = { addresses: string[] };

/** Who will be mailed, so that a misread list is seen before it is sent. */
export function AddressPreview({ addresses }: AddressPreviewProps) {
  const shown = addresses.slice(0, LIMITS.invitationsAtOnce).filter(isAddress);
  if (shown.length === 0) return null;
  return (
    <View role="list" aria-label="To be invited" className="flex-row flex-wrap gap-2">
      {shown.map((address) => (
        <View key={address} role="listitem" className="max-w-full">
          <Pill label={address} tone="info" />
        </View>
      ))}
    </View>
  );
}
