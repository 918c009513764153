import { Link, type Href } from "expo-router";
import { View } from "react-native";
import Markdown, {
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from "react-native-markdown-display";
import { noteParser, personIn } from "@/domain/coach/noteMarkdown";
import { useNames } from "@/stores/chain";
import { keepingUnits, Text } from "@/ui/Text";

type PersonNameProps = { userId: string };

function PersonName({ userId }: PersonNameProps) {
  return <Text>{useNames()(userId)}</Text>;
}

const stack: RenderFunction = ({ key }, children) => (
  <View key={key} className="gap-2">
    {children}
  </View>
);

const list: RenderFunction = ({ key }, children) => (
  <View key={key} role="list" className="gap-2">
    {children}
  </View>
);

const heading: RenderFunction = ({ key }, children) => (
  <Text key={key} role="heading" aria-level={3} className="pt-2 text-base font-bold">
    {children}
  </Text>
);

/** `sourceInfo` is the number as it was written, which ties in a ranking share. */
type ListItem = ASTNode & { sourceInfo?: string };

const RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  body: stack,
  paragraph: stack,
  bullet_list: list,
  ordered_list: list,
  list_item: ({ key, sourceInfo }: ListItem, children) => (
    <View key={key} role="listitem" className="flex-row gap-1">
      <Text aria-hidden className="min-w-5 text-base font-semibold text-gray-600">
        {sourceInfo ? `${sourceInfo}.` : "•"}
      </Text>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  ),
  textgroup: ({ key }, children) => (
    <Text key={key} className="text-base text-gray-900">
      {children}
    </Text>
  ),
  text: ({ content }) => keepingUnits(content),
  strong: ({ key }, children) => (
    <Text key={key} className="font-semibold">
      {children}
    </Text>
  ),
  link: ({ key, attributes }, children) => {
    const address = String(attributes.href);
    const userId = personIn(address);
    if (userId) return <PersonName key={key} userId={userId} />;
    if (!address) return <Text key={key}>{children}</Text>;
    return (
      <Link key={key} href={address as Href}>
        <Text className="text-blue-700 underline">{children}</Text>
      </Link>
    );
  },
};

export type NoteMarkdownProps = { body: string };

export function NoteMarkdown({ body }: NoteMarkdownProps) {
  return (
    <Markdown markdownit={noteParser} rules={RULES}>
      {body}
    </Markdown>
  );
}
