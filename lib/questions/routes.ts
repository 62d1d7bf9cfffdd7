import type { Href } from "expo-router";

import type { QuestionSubject } from "./question";

export function getQuestionListRoute(subject: QuestionSubject): Href {
  return { pathname: "/questions", params: { ...subject } };
}

export function getAskRoute(subject: QuestionSubject): Href {
  return { pathname: "/questions/new", params: { ...subject } };
}

export function getThreadRoute(id: string): Href {
  return { pathname: "/questions/[id]", params: { id } };
}

/** Opens the thread with the keyboard in its reply field. */
export function getReplyRoute(id: string): Href {
  return { pathname: "/questions/[id]", params: { id, focus: "reply" } };
}

export function getImageRoute(id: string): Href {
  return { pathname: "/questions/[id]/image", params: { id } };
}
