import type { Href } from "expo-router";

export const MANAGE_DOWNLOADS_ROUTE: Href = "/downloads/manage";
