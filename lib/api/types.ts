import type { components, paths } from "./schema";

export type Schemas = components["schemas"];

export type User =
  paths["/me"]["get"]["responses"][200]["content"]["application/json"];

export type UserChanges =
  paths["/me"]["patch"]["requestBody"]["content"]["application/json"];

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** The result of any sign-in method. */
export interface Credentials extends Tokens {
  user: User;
}
