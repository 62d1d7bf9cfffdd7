import { ar } from "./locales/ar";
import { en } from "./locales/en";

export const RESOURCES = { ar, en };

export type Namespace = keyof typeof en;

export const NAMESPACES = Object.keys(en) as Namespace[];

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}
