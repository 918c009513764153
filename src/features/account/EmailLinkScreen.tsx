import { router, useLocalSearchParams } from "expo-router";
import { Button } from "@/ui/Button";
import { EntryCard } from "./components/EntryCard";
import { LinkRequestForm } from "./components/LinkRequestForm";

const WORDING = {
  signIn: { title: "Sign in by email", subtitle: "We send you a link, so you need no password." },
  password: {
    title: "Forgot your password?",
    subtitle: "We send you a link that signs you in, and then you choose a new one.",
  },
};

export function EmailLinkScreen() {
  const params = useLocalSearchParams<{ purpose?: string; email?: string }>();
  const purpose = params.purpose === "password" ? "password" : "signIn";
  return (
    <EntryCard {...WORDING[purpose]}>
      <LinkRequestForm label="Send the link" purpose={purpose} email={params.email} />
      <Button label="Back to sign in" variant="link" onPress={() => router.dismissTo("/sign-in")} />
    </EntryCard>
  );
}
