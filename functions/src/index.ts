import { initializeApp } from "firebase-admin/app";
import { defineString } from "firebase-functions/params";
import { createFunctions } from "./createFunctions";

const appUrl = defineString("APP_URL", { description: "Where the web build is served" });

initializeApp();

// Firebase names each function after its top-level export.
module.exports = createFunctions({ appUrl: () => appUrl.value() });
