import { readData } from "@/lib/api/client";
import type { Note } from "@/lib/notes/note";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import {
  createSyncedCollection,
  type SyncedCollection,
} from "@/services/sync/synced-collection";

export type NoteService = SyncedCollection<Note> & AccountService;

export function createNoteService(context: AccountContext): NoteService {
  const { api } = context;
  return createSyncedCollection<Note>(context, {
    name: "notes",
    version: 1,
    push: (items) => readData(api.PUT("/notes", { body: { items } })),
    pull: (cursor) =>
      readData(api.GET("/notes", { params: { query: { cursor } } })),
  });
}
