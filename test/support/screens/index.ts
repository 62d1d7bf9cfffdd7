export { createAccount, createEmail, server } from "../jest/server";
export { launchApp, type TestApp } from "./launch-app";
