import { firebaseOptionsFromBuild } from "@/lib/buildSettings";
import { createFirebaseClient } from "@/lib/firebaseClient";
import { startLinewalk } from "@/startLinewalk";

// An operator's MediaStore, Billing and Notifier are handed in here: see docs/deploying.md.
startLinewalk(() => createFirebaseClient(firebaseOptionsFromBuild()), {
  operatorContact: process.env.EXPO_PUBLIC_OPERATOR_CONTACT,
});
