import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { deburr } from "es-toolkit/string";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";
import { COLOURS } from "./theme";

const plain = (text: string) => deburr(text).toLowerCase();

/** Whether every word searched for is somewhere in the text, whatever its case or accents. */
export function hasEveryWord(text: string, search: string): boolean {
  if (search === "") return true;
  const haystack = plain(text);
  return plain(search)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}

type SearchFieldProps = { label: string; value: string; onChange: (value: string) => void };

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  return (
    <View className="justify-center">
      <TextField
        label={label}
        hideLabel
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={value === "" ? "pl-10" : "pl-10 pr-12"}
      />
      <View className="pointer-events-none absolute left-3">
        <Search size={20} color={COLOURS.hint} />
      </View>
      {value !== "" && (
        <View className="absolute right-0">
          <IconButton icon={X} label="Clear" onPress={() => onChange("")} />
        </View>
      )}
    </View>
  );
}
